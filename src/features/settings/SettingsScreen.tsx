import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { Header } from '../../shared/components/Header';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { isInDepartment, useUser } from '../../shared/hooks/useUser';
import { colors } from '../../shared/theme';
import { AccountSection } from './AccountSection';
import { DepartmentSection } from './DepartmentSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { styles } from './settings.styles';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isMember = isInDepartment(useUser());

  return (
    <Screen>
      <Header title={t('common.tabs.Settings')} exit={isMember ? undefined : 'back'}>
        <View style={styles.behindCard} />
      </Header>
      <ScreenBody style={styles.body}>
        <ProfileCard />
        {isMember && <PreferencesSection />}
        {isMember && <DepartmentSection />}
        <AccountSection />
        <Text variant="detail" color={colors.muted} centered>
          {t('settings.version', { version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
