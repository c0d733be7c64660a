import { useTranslation } from 'react-i18next';
import { Card } from '../../shared/components/Card';
import { Header } from '../../shared/components/Header';
import { LinkRow } from '../../shared/components/Row';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { signOut } from '../../shared/hooks/useAccount';
import { useUser } from '../../shared/hooks/useUser';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen>
      <Header title={t('common.tabs.Settings')} />
      <ScreenBody>
        <Card>
          <LinkRow
            icon="signOut"
            tone="grey"
            label={t('settings.signOut')}
            hint={user.email}
            onPress={signOut}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
