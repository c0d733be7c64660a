import { profileChangesSchema } from '@pinweek/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { RowsCard } from '../../shared/components/Card';
import { Form } from '../../shared/components/Form';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { Row } from '../../shared/components/Row';
import { Screen } from '../../shared/components/Screen';
import { SubmitButton } from '../../shared/components/SubmitButton';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { useUpdateProfile } from '../../shared/hooks/account/useAccount';
import { useUser } from '../../shared/hooks/account/useUser';
import { useConfirmLeaving } from '../../shared/hooks/ui/useConfirmLeaving';
import { useFormCheck } from '../../shared/hooks/ui/useFormCheck';
import type { ScreenProps } from '../../shared/routes';
import { colors } from '../../shared/theme';
import { showToast } from '../../store/toast';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const user = useUser();
  const saved = {
    displayName: user.displayName ?? '',
    phone: user.phone ?? '',
    memberNumber: user.memberNumber ?? '',
  };
  const [typed, setTyped] = useState(saved);
  const update = useUpdateProfile();
  const form = useFormCheck(profileChangesSchema, typed);
  useConfirmLeaving(!shallow(typed, saved) && (update.isIdle || update.isError));

  const field = (name: keyof typeof typed) => ({
    value: typed[name],
    error: form.errors[name],
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
  });

  function finish() {
    showToast(t('settings.profile.saved'));
    navigation.goBack();
  }

  function save() {
    form.submit((changes) => update.mutate(changes, { onSuccess: finish }));
  }

  async function copyId() {
    await setStringAsync(user.id);
    showToast(t('settings.profile.idCopied'));
  }

  return (
    <Screen>
      <Header title={t('settings.profile.title')} exit="back" />
      <Form footer={<SubmitButton label={t('common.save')} mutation={update} onPress={save} />}>
        <TextField
          label={t('settings.profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...field('displayName')}
        />
        <TextField
          label={t('settings.profile.phone')}
          autoComplete="tel"
          inputMode="tel"
          {...field('phone')}
        />
        <TextField
          label={t(`settings.profile.number.${user.role ?? 'student'}`)}
          autoCapitalize="characters"
          autoCorrect={false}
          {...field('memberNumber')}
        />
        <RowsCard>
          <Row icon="email" tone="blue" label={t('settings.profile.email')} hint={user.email} />
          <Row icon="info" tone="grey" label={t('settings.profile.accountId')} hint={user.id}>
            <IconButton icon="copy" label={t('settings.profile.copyId')} onPress={copyId} />
          </Row>
        </RowsCard>
        <Text variant="detail" color={colors.muted} centered>
          {t('settings.profile.privacy')}
        </Text>
      </Form>
    </Screen>
  );
}
