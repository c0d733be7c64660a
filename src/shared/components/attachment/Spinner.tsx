import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../theme';

/** Turns over the middle of a viewer that is loading. */
export function Spinner({ onDark }: { onDark?: boolean }) {
  const { t } = useTranslation();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={onDark ? colors.white : colors.muted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
