import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../../shared/components/CountBadge';
import { HeaderBand } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { SpacePill } from '../../shared/components/Pill';
import { Text } from '../../shared/components/Text';
import { useMember } from '../../shared/hooks/account/useUser';
import { useWaitingCount } from '../../shared/hooks/queue/useQueue';
import { colors } from '../../shared/theme';
import { useClockStore } from '../../store/clock';
import { styles } from './board.styles';

function partOfDay(now: number) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function BoardHeader({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { departmentName, space } = useMember();
  const greeting = useClockStore(({ now }) => partOfDay(now));

  return (
    <HeaderBand>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="detail" color={colors.white} maxFontSizeMultiplier={1.4}>
            {t(`board.greeting.${greeting}`)}
          </Text>
          <Text
            role="heading"
            variant="title"
            color={colors.white}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {departmentName}
          </Text>
        </View>
        {space ? <SpacePill space={space} /> : <StaffButtons />}
      </View>
      {children}
    </HeaderBand>
  );
}

function StaffButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWaitingCount();
  const label = t('pendingSync.title');

  return (
    <>
      <IconButton
        icon={count > 0 ? 'syncing' : 'synced'}
        label={count > 0 ? t('common.withWaiting', { label, count }) : label}
        variant="glass"
        onPress={() => navigation.navigate('PendingSync')}
      >
        <CountBadge count={count} tone="amber" />
      </IconButton>
      <IconButton
        icon="qrCode"
        label={t('department.codes.title')}
        variant="glass"
        onPress={() => navigation.navigate('QrCodes')}
      />
    </>
  );
}
