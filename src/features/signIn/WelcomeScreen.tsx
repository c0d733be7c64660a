import { firstProfileSchema, type Role } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../shared/components/ErrorText';
import { SubmitButton } from '../../shared/components/SubmitButton';
import { TextField } from '../../shared/components/TextField';
import { TextLink } from '../../shared/components/TextLink';
import { signOut, useUpdateProfile } from '../../shared/hooks/account/useAccount';
import { useFormCheck } from '../../shared/hooks/ui/useFormCheck';
import { BrandPage } from './BrandPage';
import { RoleOption } from './RoleOption';

/** A new user's name and role. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const [displayName, setDisplayName] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const update = useUpdateProfile();
  const form = useFormCheck(firstProfileSchema, { displayName, role });

  return (
    <BrandPage title={t('signIn.welcome.title')} intro={t('signIn.welcome.intro')}>
      <TextField
        label={t('signIn.welcome.name')}
        value={displayName}
        error={form.errors.displayName}
        onChangeText={setDisplayName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <RoleOption role="student" isChosen={role === 'student'} onChoose={setRole} />
      <RoleOption role="staff" isChosen={role === 'staff'} onChoose={setRole} />
      <ErrorText>{form.errors.role}</ErrorText>
      <SubmitButton
        label={t('common.continue')}
        mutation={update}
        onPress={() => form.submit(update.mutate)}
      />
      <TextLink label={t('signIn.welcome.otherAccount')} onPress={signOut} />
    </BrandPage>
  );
}
