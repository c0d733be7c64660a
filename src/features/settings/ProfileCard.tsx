import type { User } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../shared/components/Avatar';
import { Card } from '../../shared/components/Card';
import { IconButton } from '../../shared/components/IconButton';
import { Pill } from '../../shared/components/Pill';
import { Text } from '../../shared/components/Text';
import { useUser } from '../../shared/hooks/account/useUser';
import { useIsTextLarge } from '../../shared/hooks/ui/useIsTextLarge';
import { colors, radius, spaceTones, spacing } from '../../shared/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isTextLarge = useIsTextLarge();
  const name = user.displayName ?? user.email;
  const identifiers = [user.email, user.memberNumber].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      {!isTextLarge && <Avatar name={name} size={60} />}
      <View style={styles.words}>
        <Text variant="heading">{name}</Text>
        <Text variant="detail" color={colors.muted}>
          {identifiers}
        </Text>
        <View style={styles.membership}>
          <MembershipPill user={user} />
        </View>
      </View>
      <IconButton
        icon="edit"
        label={t('settings.profile.edit')}
        onPress={() => navigation.navigate('Profile')}
        style={styles.edit}
      />
    </Card>
  );
}

function MembershipPill({ user: { departmentName, space } }: { user: User }) {
  const { t } = useTranslation();
  if (!departmentName) return <Pill label={t('settings.noDepartment')} />;
  if (!space) return <Pill label={`${t('common.staff')} · ${departmentName}`} tone="green" />;
  return (
    <Pill label={`${t(`common.space.${space}`)} · ${departmentName}`} tone={spaceTones[space]} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.page,
    borderRadius: radius.dialog,
  },
  words: { flex: 1, gap: 2 },
  membership: { alignItems: 'flex-start', marginTop: spacing.tight },
  edit: { marginHorizontal: -spacing.small },
});
