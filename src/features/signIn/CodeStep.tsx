import { SIGN_IN_CODE_LENGTH, verifyRequestSchema } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '../../shared/api/errors';
import { ErrorText } from '../../shared/components/ErrorText';
import { SubmitButton } from '../../shared/components/SubmitButton';
import { TextLink } from '../../shared/components/TextLink';
import { useVerifyCode } from '../../shared/hooks/account/useAccount';
import { useAndroidBack } from '../../shared/hooks/ui/useAndroidBack';
import { useFormCheck } from '../../shared/hooks/ui/useFormCheck';
import { BrandPage } from './BrandPage';
import { CodeBoxes } from './CodeBoxes';
import { ResendLink } from './ResendLink';
import { styles } from './signIn.styles';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const form = useFormCheck(verifyRequestSchema, { email, code });
  useAndroidBack(onChangeEmail);

  function clearIfWrong(error: Error) {
    if (isRefusal(error, 'wrong_code')) setCode('');
  }

  function send(attempt: { email: string; code: string }) {
    verify.mutate(attempt, { onError: clearIfWrong });
  }

  function enter(digits: string) {
    if (verify.isPending || digits === code) return;
    setCode(digits);
    verify.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) send({ email, code: digits });
  }

  function startAgain() {
    setCode('');
    verify.reset();
  }

  return (
    <BrandPage title={t('signIn.code.title')} intro={t('signIn.code.intro', { email })}>
      <CodeBoxes code={code} onChange={enter} />
      {verify.isIdle && <ErrorText>{form.errors.code}</ErrorText>}
      <SubmitButton
        label={t('signIn.code.submit')}
        mutation={verify}
        onPress={() => form.submit(send)}
      />
      <View style={styles.links}>
        <TextLink label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
        <ResendLink email={email} onResent={startAgain} />
      </View>
    </BrandPage>
  );
}
