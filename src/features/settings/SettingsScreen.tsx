import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { version } from '../../../package.json';
import { Screen, usePageStyle } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { isInDepartment, useUser } from '../../shared/hooks/account/useUser';
import { colors } from '../../shared/theme';
import { AccountSection } from './AccountSection';
import { DepartmentSection } from './DepartmentSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { styles } from './settings.styles';
import { SettingsHeader } from './SettingsHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isMember = isInDepartment(useUser());
  const pageStyle = usePageStyle();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));

  return (
    <Screen>
      <SettingsHeader exit={isMember ? undefined : 'back'} scrolled={scrolled} />
      <Animated.ScrollView
        onScroll={onScroll}
        style={styles.body}
        contentContainerStyle={pageStyle}
      >
        <ProfileCard />
        {isMember && <PreferencesSection />}
        {isMember && <DepartmentSection />}
        <AccountSection />
        <Text variant="detail" color={colors.muted} centered>
          {t('settings.version', { version })}
        </Text>
      </Animated.ScrollView>
    </Screen>
  );
}
