import { isStaffMember, type Comment } from '@pinweek/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { CommentByline } from '../../../shared/components/CommentByline';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { WithMenu } from '../../../shared/components/WithMenu';
import { useUser } from '../../../shared/hooks/account/useUser';
import { openCommentMenu } from '../../../shared/menus/commentMenu';
import { colors, tones } from '../../../shared/theme';
import { styles } from './discussion.styles';

interface Props {
  comment: Comment;
  noticeTitle: string;
}

export const CommentRow = memo(function CommentRow({ comment, noticeTitle }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const isHidden = comment.status === 'hidden';

  return (
    <View style={styles.slice}>
      <WithMenu
        testID="comment"
        name={t('comments.of', { name: comment.authorName })}
        onMenu={() => openCommentMenu(user, { ...comment, noticeTitle })}
        style={styles.row}
        buttonStyle={styles.more}
      >
        <Avatar name={comment.authorName} />
        <View style={styles.words}>
          <CommentByline comment={comment}>
            {isHidden && <Pill icon="hide" tone="amber" label={t('comments.hidden')} />}
            {comment.reportedByMe && <Pill icon="report" label={t('comments.reported')} />}
          </CommentByline>
          <Text color={isHidden ? colors.muted : colors.text}>{comment.text}</Text>
          {isHidden && !isStaffMember(user) && (
            <Text variant="detail" color={tones.amber.color}>
              {t('comments.hiddenNote')}
            </Text>
          )}
        </View>
      </WithMenu>
    </View>
  );
});
