import type { Member } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { cardStyle } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useUser } from '../../../shared/hooks/useUser';
import { colors, spacing } from '../../../shared/theme';

export function MemberCard({ member, onMenu }: { member: Member; onMenu(member: Member): void }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === member.id;
  const numbers = [member.memberNumber, member.phone].filter(Boolean).join(' · ');

  // The long press is a shortcut. Screen readers skip it, and reach the text and the ⋯ button.
  return (
    <Touchable
      accessible={false}
      role="none"
      disabled={isSelf}
      onLongPress={() => onMenu(member)}
      style={[cardStyle, styles.card]}
    >
      <Avatar name={member.displayName} size={40} />
      <View accessible style={styles.words}>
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
      {!isSelf && (
        <IconButton
          icon="more"
          label={t('department.members.menu', { name: member.displayName })}
          onPress={() => onMenu(member)}
          style={styles.more}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  more: { marginHorizontal: -spacing.small },
});
