import type { SharedComment } from '@pinweek/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Age } from './notice/NoticeTimes';
import { Pill } from './Pill';
import { Text } from './Text';
import { MENU_BUTTON_ROOM } from './WithMenu';

interface Props {
  comment: SharedComment;
  /** Pills that end the line. */
  children?: ReactNode;
}

export function CommentByline({ comment, children }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.byline}>
      <Text variant="detailStrong" numberOfLines={1} style={styles.author}>
        {comment.authorName}
      </Text>
      {comment.byStaff && <Pill tone="green" label={t('common.staff')} />}
      <Text variant="detail" color={colors.muted}>
        <Age of={comment.createdAt} />
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    paddingRight: MENU_BUTTON_ROOM,
  },
  author: { maxWidth: '100%' },
});
