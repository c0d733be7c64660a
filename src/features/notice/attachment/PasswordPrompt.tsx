import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Form } from '../../../shared/components/Form';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { colors } from '../../../shared/theme';
import { styles } from './attachment.styles';

interface Props {
  /** The password that was last tried. */
  refused?: string;
  onSubmit(password: string): void;
}

export function PasswordPrompt({ refused, onSubmit }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(refused ?? '');

  function submit() {
    if (typed !== '') onSubmit(typed);
  }

  return (
    <Form
      footer={
        <Button label={t('attachment.pdf.unlock')} disabled={typed === ''} onPress={submit} />
      }
    >
      <Card style={styles.prompt}>
        <View style={styles.promptWords}>
          <TintedIcon icon="lock" tone="red" size={56} />
          <Text role="heading" variant="heading" centered>
            {t('attachment.pdf.locked')}
          </Text>
          <Text color={colors.muted} centered>
            {t('attachment.pdf.passwordHint')}
          </Text>
        </View>
        <TextField
          label={t('attachment.pdf.password')}
          value={typed}
          onChangeText={setTyped}
          error={typed === refused ? t('attachment.pdf.wrongPassword') : undefined}
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
    </Form>
  );
}
