import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../shared/components/Card';
import { Header } from '../../shared/components/Header';
import { LinkRow } from '../../shared/components/Row';
import { Screen, ScreenBody } from '../../shared/components/Screen';
import { signOut } from '../../shared/hooks/useAccount';
import { isInDepartment, useUser } from '../../shared/hooks/useUser';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Screen>
      <Header title={t('common.tabs.Settings')} exit={isInDepartment(user) ? undefined : 'back'} />
      <ScreenBody>
        <Card>
          {isInDepartment(user) && (
            <LinkRow
              icon="qrCode"
              tone="blue"
              label={t('department.create.join')}
              onPress={() => navigation.navigate('Join')}
            />
          )}
          {user.isOwner && (
            <LinkRow
              icon="delete"
              tone="red"
              label={t('department.delete.title')}
              onPress={() => navigation.navigate('DeleteDepartment')}
            />
          )}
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
