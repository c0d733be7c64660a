import type { ModerationRow } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../shared/components/Avatar';
import { Card } from '../../shared/components/Card';
import { CommentByline } from '../../shared/components/CommentByline';
import { Pill } from '../../shared/components/Pill';
import { Text } from '../../shared/components/Text';
import { WithMenu } from '../../shared/components/WithMenu';
import { useUser } from '../../shared/hooks/account/useUser';
import { openCommentMenu } from '../../shared/menus/commentMenu';
import { colors } from '../../shared/theme';
import { Decisions } from './Decisions';
import { styles } from './moderation.styles';

interface Props {
  row: ModerationRow;
  /** It has a report that staff have not yet acted on. */
  isReported: boolean;
}

export const CommentCard = memo(function CommentCard({ row, isReported }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isHidden = row.status === 'hidden';
  const hiddenLabel = t(row.autoHidden ? 'moderation.autoHidden' : 'comments.hidden');
  const hiddenPill = isHidden && <Pill icon="hide" tone="amber" label={hiddenLabel} />;

  return (
    <Card testID={isReported ? 'reported-comment' : 'latest-comment'} style={styles.card}>
      <WithMenu
        name={t('comments.of', { name: row.authorName })}
        onMenu={() => openCommentMenu(user, row)}
        onPress={() => navigation.navigate('Notice', { noticeId: row.noticeId })}
        style={styles.comment}
      >
        <View style={styles.author}>
          <Avatar name={row.authorName} />
          <CommentByline comment={row}>{!isReported && hiddenPill}</CommentByline>
        </View>
        <Text color={isHidden && !isReported ? colors.muted : colors.text}>{row.text}</Text>
        <Text variant="detail" color={colors.link} numberOfLines={1}>
          {t('moderation.onNotice', { title: row.noticeTitle })}
        </Text>
        {isReported && (
          <View style={styles.pills}>
            <Pill
              icon="report"
              tone="red"
              label={t('moderation.reports', { count: row.reportCount })}
            />
            {hiddenPill}
          </View>
        )}
      </WithMenu>
      {isReported && <Decisions row={row} />}
    </Card>
  );
});
