import { textLength } from '@pinweek/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radius, sizes, textStyles } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Longer text is kept rather than cut, so that a paste loses nothing. */
  limit?: number;
  /** A `TextLink` at the end of the label's line. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, value, error, limit, action, style, ...input }: Props) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text aria-hidden variant="label" color={colors.muted} style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && <Counter length={textLength(value)} max={limit} />}
        {action}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.refused,
          style,
        ]}
        {...input}
      />
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

export function Counter({ length, max }: { length: number; max: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="detail" color={length > max ? colors.danger : colors.muted}>
      {t('common.counter', { length, max })}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  // No line height: on iOS it pushes a single line of text off centre.
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top', lineHeight: textStyles.body.lineHeight },
  focused: { borderColor: colors.action },
  refused: { borderColor: colors.danger },
});
