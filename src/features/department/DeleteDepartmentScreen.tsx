import { foldForSearch } from '@pinweek/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../shared/components/Card';
import { Form } from '../../shared/components/Form';
import { Header } from '../../shared/components/Header';
import { Row } from '../../shared/components/Row';
import { Screen } from '../../shared/components/Screen';
import { SubmitButton } from '../../shared/components/SubmitButton';
import { TextField } from '../../shared/components/TextField';
import { useMember } from '../../shared/hooks/account/useUser';
import { useDeleteDepartment } from '../../shared/hooks/department/useOwnership';
import { Intro } from './Intro';

export function DeleteDepartmentScreen() {
  const { t } = useTranslation();
  const { departmentName: department } = useMember();
  const [name, setName] = useState('');
  const deletion = useDeleteDepartment();
  const isConfirmed = foldForSearch(name.trim()) === foldForSearch(department);

  return (
    <Screen>
      <Header title={t('department.delete.title')} exit="back" />
      <Form
        footer={
          <SubmitButton
            label={t('department.delete.title')}
            variant="danger"
            mutation={deletion}
            disabled={!isConfirmed}
            onPress={() => deletion.mutate(name)}
          />
        }
      >
        <Card>
          <Intro
            icon="delete"
            tone="red"
            heading={t('department.delete.heading', { department })}
            message={t('department.delete.intro')}
          />
          <Row
            icon="board"
            tone="grey"
            label={t('department.delete.notices')}
            hint={t('department.delete.noticesHint')}
          />
          <Row
            icon="members"
            tone="grey"
            label={t('department.delete.members')}
            hint={t('department.delete.membersHint')}
          />
          <Row icon="qrCode" tone="grey" label={t('department.delete.codes')} />
        </Card>
        <TextField
          label={t('department.delete.name')}
          value={name}
          onChangeText={setName}
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Form>
    </Screen>
  );
}
