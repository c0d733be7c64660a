import { MAX_LENGTH, namedDepartmentSchema } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowsCard } from '../../../shared/components/Card';
import { Form } from '../../../shared/components/Form';
import { LinkRow, Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { useUser } from '../../../shared/hooks/account/useUser';
import { useCreateDepartment } from '../../../shared/hooks/department/useOwnership';
import { useFormCheck } from '../../../shared/hooks/ui/useFormCheck';
import type { ScreenProps } from '../../../shared/routes';
import { EntryHeader } from '../EntryHeader';
import { Intro } from '../Intro';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations';
import { expectNewDepartment } from './useFirstCodes';

export function CreateDepartmentScreen({ navigation }: ScreenProps<'CreateDepartment'>) {
  const { t } = useTranslation();
  const user = useUser();
  const [name, setName] = useState('');
  const create = useCreateDepartment();
  const form = useFormCheck(namedDepartmentSchema, { name });

  function send() {
    if (create.isPending) return;
    form.submit((valid) => {
      expectNewDepartment(user.id);
      create.mutate(valid.name);
    });
  }

  return (
    <Screen>
      <EntryHeader title={t('department.create.title')} />
      <Form
        footer={
          <SubmitButton label={t('department.create.title')} mutation={create} onPress={send} />
        }
      >
        <ReceivedInvitations />
        <Card>
          <Intro
            icon="department"
            tone="green"
            heading={t('department.create.heading')}
            message={t('department.create.intro')}
          />
          <TextField
            label={t('department.create.name')}
            placeholder={t('department.create.placeholder')}
            value={name}
            limit={MAX_LENGTH.departmentName}
            error={form.errors.name}
            onChangeText={setName}
            onSubmitEditing={send}
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </Card>
        <SectionLabel>{t('department.create.existing')}</SectionLabel>
        <RowsCard>
          <Row
            icon="email"
            tone="blue"
            label={t('department.create.getInvited')}
            hint={t('department.create.getInvitedHint', { email: user.email })}
          />
          <LinkRow
            icon="qrCode"
            tone="violet"
            label={t('department.create.join')}
            hint={t('department.create.joinHint')}
            onPress={() => navigation.replace('Join')}
          />
        </RowsCard>
      </Form>
    </Screen>
  );
}
