import { SIGN_IN_CODE_LENGTH } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../shared/components/Text';
import { colors, radius, sizes } from '../../shared/theme';

/** One real field lies unseen over the boxes, so that typing, paste and autofill all work as usual. */
export function CodeBoxes({ code, onChange }: { code: string; onChange(code: string): void }) {
  const { t } = useTranslation();

  function keepDigits(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    const added = digits.slice(code.length);
    // A whole code pasted after a few typed digits replaces them.
    const kept = added.length >= SIGN_IN_CODE_LENGTH ? added : digits;
    onChange(kept.slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.next]}>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={keepDigits}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldLine,
  },
  next: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  // Paste needs a long press. iOS ignores one on a fainter view, and Android with `caretHidden`.
  input: { opacity: 0.02, color: colors.card },
});
