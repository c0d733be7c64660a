import { canComment, type Notice } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { ErrorText } from '../../../shared/components/ErrorText';
import { Footer } from '../../../shared/components/Footer';
import { Text } from '../../../shared/components/Text';
import { useUser } from '../../../shared/hooks/account/useUser';
import { useDepartment } from '../../../shared/hooks/department/useDepartment';
import { colors } from '../../../shared/theme';
import { CommentField } from './CommentField';
import { useCommentDraft } from './useCommentDraft';

/** A space's switch that is not known yet is taken to be on. */
function useCanComment(notice: Notice): boolean {
  const user = useUser();
  const department = useDepartment().data;
  const space = user.space && department?.spaces[user.space];
  return canComment(user, {
    notice: notice.commentsEnabled,
    space: space?.commentsEnabled ?? true,
  });
}

export function CommentFooter({ notice, onSent }: { notice: Notice; onSent(): void }) {
  const { t } = useTranslation();
  const isAllowed = useCanComment(notice);
  const draft = useCommentDraft(notice.id, onSent);

  if (!isAllowed) {
    return (
      <Footer>
        {!draft.isBlank && (
          <Text selectable color={colors.muted} numberOfLines={3}>
            {draft.text}
          </Text>
        )}
        <Banner icon="lock" tone="grey" message={t('comments.off')} />
      </Footer>
    );
  }

  return (
    <Footer>
      {!notice.commentsEnabled && (
        <Text variant="detail" color={colors.muted} centered>
          {t('comments.offForStudents')}
        </Text>
      )}
      <ErrorText>{draft.problem}</ErrorText>
      <CommentField draft={draft} />
    </Footer>
  );
}
