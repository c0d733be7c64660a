import type { Member } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Card, cardStyle } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { MENU_BUTTON_ROOM, WithMenu } from '../../../shared/components/WithMenu';
import { useUser } from '../../../shared/hooks/account/useUser';
import { useIsTextLarge } from '../../../shared/hooks/ui/useIsTextLarge';
import { colors, spacing } from '../../../shared/theme';

export function MemberCard({ member, onMenu }: { member: Member; onMenu(member: Member): void }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === member.id;
  const isTextLarge = useIsTextLarge();
  const numbers = [member.memberNumber, member.phone].filter(Boolean).join(' · ');

  const content = (
    <>
      {!isTextLarge && <Avatar name={member.displayName} size={40} />}
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" style={styles.name}>
            {member.displayName}
          </Text>
          {member.isOwner && <Pill label={t('department.members.owner')} tone="green" />}
          {isSelf && <Pill label={t('department.members.you')} />}
        </View>
        <Text variant="detail" color={colors.muted}>
          {member.email}
        </Text>
        {numbers !== '' && (
          <Text variant="detail" color={colors.muted}>
            {numbers}
          </Text>
        )}
      </View>
    </>
  );

  if (isSelf)
    return (
      <Card accessible style={styles.card}>
        {content}
      </Card>
    );
  return (
    <WithMenu
      name={member.displayName}
      onMenu={() => onMenu(member)}
      style={[cardStyle, styles.card]}
    >
      {content}
    </WithMenu>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1, gap: 2, paddingRight: MENU_BUTTON_ROOM },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
