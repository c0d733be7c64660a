import { joinRequestSchema, readJoinCode } from '@pinweek/contract';
import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../../shared/components/Banner';
import { RowsCard } from '../../../shared/components/Card';
import { Form } from '../../../shared/components/Form';
import { LinkRow } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { TextLink } from '../../../shared/components/TextLink';
import { isInDepartment, useUser } from '../../../shared/hooks/account/useUser';
import { useFormCheck } from '../../../shared/hooks/ui/useFormCheck';
import type { ScreenProps } from '../../../shared/routes';
import { showErrorToast } from '../../../store/toast';
import { EntryHeader } from '../EntryHeader';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations';
import { CodeScanner } from './CodeScanner';
import { styles } from './join.styles';
import { useHasJoinLink } from './joinLinks';
import { explainingFailure, useJoinWithCode, useJoinWithTypedCode } from './useJoinWithCode';

export function JoinScreen({ navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const user = useUser();
  const [code, setCode] = useState('');
  const form = useFormCheck(joinRequestSchema, { code });
  const joinWithCode = useJoinWithCode();
  const typedJoin = useJoinWithTypedCode();

  // Somebody who came by a link is not asked for a camera that they don't need.
  const hasLink = useHasJoinLink();
  const needsCamera = useIsFocused() && !hasLink;

  function enter(text: string) {
    setCode(text);
    if (typedJoin.isError) typedJoin.reset();
  }

  async function paste() {
    const copied = await getStringAsync();
    enter(readJoinCode(copied) ?? copied);
  }

  function send() {
    if (!typedJoin.isPending) form.submit((valid) => typedJoin.mutate(valid.code));
  }

  return (
    <Screen>
      <EntryHeader title={t('department.join.title')} />
      <Form
        footer={<SubmitButton label={t('common.continue')} mutation={typedJoin} onPress={send} />}
      >
        <OfflineBanner message={t('department.join.offline')} />
        <ReceivedInvitations />
        {needsCamera ? (
          <CodeScanner onCode={(scanned) => explainingFailure(() => joinWithCode(scanned))} />
        ) : (
          <View style={styles.viewfinder} />
        )}
        <TextField
          label={t('department.join.code')}
          placeholder={t('department.join.codePlaceholder')}
          value={code}
          error={form.errors.code}
          onChangeText={enter}
          onSubmitEditing={send}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          action={
            <TextLink
              label={t('department.join.paste')}
              onPress={() => paste().catch(showErrorToast)}
            />
          }
        />
        {!isInDepartment(user) && (
          <RowsCard>
            <LinkRow
              icon="department"
              tone="green"
              label={t('department.join.create')}
              hint={t('department.join.createHint')}
              onPress={() => navigation.replace('CreateDepartment')}
            />
          </RowsCard>
        )}
      </Form>
    </Screen>
  );
}
