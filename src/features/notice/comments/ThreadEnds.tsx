/** The top and the bottom of the comments' card. */
import type { Notice } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { RetryBanner } from '../../../shared/components/RetryBanner';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SkeletonRow } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import type { CommentThread } from '../../../shared/hooks/comments/useComments';
import { colors } from '../../../shared/theme';
import { useIsOffline } from '../../../store/connection';
import { styles } from './discussion.styles';

export function ThreadHead({ thread, notice }: { thread: CommentThread; notice: Notice }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // The notice's own count can be a second behind the comments on screen.
  const listed = thread.comments.filter(({ status }) => status === 'visible').length;
  const count = thread.isWhole ? listed : notice.commentCount;

  return (
    <View style={styles.head}>
      <SectionLabel>
        {count > 0 ? t('notice.counts.comment', { count }) : t('comments.title')}
      </SectionLabel>
      {thread.error && !isOffline && <RetryBanner error={thread.error} onRetry={thread.retry} />}
      {thread.hasEarlier && !thread.error && (
        <Button
          compact
          variant="outline"
          label={t('comments.earlier')}
          busy={thread.isFetching}
          disabled={isOffline}
          onPress={thread.loadEarlier}
        />
      )}
    </View>
  );
}

export function ThreadFoot({ thread }: { thread: CommentThread }) {
  return (
    <View style={styles.foot}>
      {thread.comments.length === 0 && <NoComments thread={thread} />}
    </View>
  );
}

function NoComments({ thread }: { thread: CommentThread }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (thread.isKnown) return <Text color={colors.muted}>{t('comments.none')}</Text>;
  if (!thread.error) return <SkeletonRow />;
  return isOffline ? <Text color={colors.muted}>{t('comments.notSaved')}</Text> : null;
}
