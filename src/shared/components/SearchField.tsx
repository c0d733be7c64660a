import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radius, sizes, spacing, textStyles } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** A round white field, made to sit in a `Header`. */
export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="clear" label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 14,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
});
