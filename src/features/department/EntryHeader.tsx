import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { isInDepartment, useUser } from '../../shared/hooks/account/useUser';

/** Heads the ways into a department. A user without one has no tabs, so it leads them to Settings. */
export function EntryHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  if (isInDepartment(user)) return <Header title={title} exit="back" />;
  return (
    <Header
      title={title}
      action={
        <IconButton
          icon="settings"
          label={t('common.tabs.Settings')}
          variant="glass"
          onPress={() => navigation.navigate('Account')}
        />
      }
    />
  );
}
