import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { hideToast, type Toast } from '../../../store/toast';
import { colors, radius, shadows, spacing } from '../../theme';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

const READING_TIME_MS = 4_000;
const ACTING_TIME_MS = 8_000;

export function ToastBar({ toast }: { toast: Toast }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTING_TIME_MS : READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    toast.action?.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <Text variant="detailStrong" color={colors.white} style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <TextLink label={toast.action.label} color={colors.actionOnDark} onPress={act} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
});
