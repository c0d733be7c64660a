import { newInvitationSchema, type Invitation } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Form } from '../../../shared/components/Form';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { EmailField } from '../../../shared/components/EmailField';
import { useSendInvitation } from '../../../shared/hooks/department/useInvitations';
import { useFormCheck } from '../../../shared/hooks/ui/useFormCheck';
import type { ScreenProps } from '../../../shared/routes';
import { showToast } from '../../../store/toast';
import { Intro } from '../Intro';

export function InviteColleagueScreen({ navigation }: ScreenProps<'InviteColleague'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const invite = useSendInvitation();
  const form = useFormCheck(newInvitationSchema, { email });

  function finish(invitation: Invitation) {
    showToast(t('department.invite.sent', { email: invitation.email }));
    navigation.goBack();
  }

  function send() {
    if (invite.isPending) return;
    form.submit((valid) => invite.mutate(valid.email, { onSuccess: finish }));
  }

  return (
    <Screen>
      <Header title={t('department.invite.title')} exit="back" />
      <Form
        footer={
          <SubmitButton label={t('department.invite.send')} mutation={invite} onPress={send} />
        }
      >
        <Card>
          <Intro
            icon="invite"
            tone="green"
            heading={t('department.invite.heading')}
            message={t('department.invite.intro')}
          />
          <EmailField
            label={t('department.invite.email')}
            placeholder={t('department.invite.placeholder')}
            value={email}
            error={form.errors.email}
            onChangeText={setEmail}
            onSubmitEditing={send}
            autoComplete="off"
          />
        </Card>
      </Form>
    </Screen>
  );
}
