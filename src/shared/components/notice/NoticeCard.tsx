import { isStaffMember } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../hooks/account/useUser';
import { useIsTextLarge } from '../../hooks/ui/useIsTextLarge';
import type { ShownNotice } from '../../offline/queue';
import { colors } from '../../theme';
import { Avatar } from '../Avatar';
import { cardStyle } from '../Card';
import { Text } from '../Text';
import { WithMenu } from '../WithMenu';
import { AttachmentChip } from './AttachmentChip';
import { CardCounts } from './CardCounts';
import { Highlighted } from './Highlighted';
import { styles } from './noticeCard.styles';
import { Age, TimeLeftPill } from './NoticeTimes';
import { UnsentStatus } from './UnsentStatus';

interface Props {
  notice: ShownNotice;
  /** The search that found it, whose matches are highlighted. */
  query?: string;
  onMenu(notice: ShownNotice): void;
}

export const NoticeCard = memo(function NoticeCard({ notice, query, onMenu }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = isStaffMember(useUser());

  return (
    <WithMenu
      name={notice.title}
      onMenu={() => onMenu(notice)}
      testID="notice-card"
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      style={[cardStyle, styles.card]}
    >
      <View style={styles.byline}>
        <Avatar name={notice.authorName} />
        <AuthorAndAge notice={notice} />
        {!isStaff && !notice.viewed && (
          <View role="img" aria-label={t('notice.unread')} style={styles.unread} />
        )}
      </View>
      <Text variant="heading">
        <Highlighted text={notice.title} query={query} />
      </Text>
      {notice.body !== '' && (
        <Text color={colors.muted} numberOfLines={2} style={styles.body}>
          <Highlighted text={notice.body.replace(/\s+/g, ' ')} query={query} lead={30} />
        </Text>
      )}
      {notice.attachment && <AttachmentChip attachment={notice.attachment} query={query} />}
      {notice.unsent ? (
        <UnsentStatus noticeId={notice.id} />
      ) : (
        <View style={styles.foot}>
          <CardCounts counts={notice} showsReach={isStaff} />
          <TimeLeftPill expiresAt={notice.expiresAt} />
        </View>
      )}
    </WithMenu>
  );
});

function AuthorAndAge({ notice }: { notice: ShownNotice }) {
  const isOneLine = !useIsTextLarge();

  return (
    <View style={[styles.authorAndAge, isOneLine && styles.oneLine]}>
      <Text variant="detailStrong" numberOfLines={1} style={styles.author}>
        {notice.authorName}
      </Text>
      <Text variant="detail" color={colors.muted} style={styles.age}>
        {isOneLine && '· '}
        <Age of={notice.createdAt} />
      </Text>
    </View>
  );
}
