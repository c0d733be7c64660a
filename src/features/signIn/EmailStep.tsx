import { codeRequestSchema } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../shared/components/SubmitButton';
import { EmailField } from '../../shared/components/EmailField';
import { useRequestCode } from '../../shared/hooks/account/useAccount';
import { useFormCheck } from '../../shared/hooks/ui/useFormCheck';
import { BrandPage } from './BrandPage';

interface Props {
  email: string;
  onType(email: string): void;
  onSent(email: string): void;
}

export function EmailStep({ email, onType, onSent }: Props) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const form = useFormCheck(codeRequestSchema, { email });

  function send() {
    if (request.isPending) return;
    form.submit((valid) => request.mutate(valid.email, { onSuccess: () => onSent(valid.email) }));
  }

  return (
    <BrandPage title={t('signIn.email.title')} intro={t('signIn.email.intro')}>
      <EmailField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={email}
        error={form.errors.email}
        onChangeText={onType}
        onSubmitEditing={send}
        autoComplete="email"
      />
      <SubmitButton label={t('signIn.email.send')} mutation={request} onPress={send} />
    </BrandPage>
  );
}
