import { ScrollView, StyleSheet, View } from 'react-native';
import type { Dialog } from '../../../store/dialog';
import { colors, radius, shadows, spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { TintedIcon } from '../TintedIcon';
import { ScreenReaderFocus } from './ScreenReaderFocus';
import { Scrim } from './Scrim';

export function DialogCard({ dialog }: { dialog: Dialog }) {
  return (
    <Scrim onDismiss={dialog.dismiss} justifyContent="center">
      <View role="dialog" aria-label={dialog.title} style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <TintedIcon icon={dialog.icon} tone={dialog.tone} size={60} />
          </View>
          <ScreenReaderFocus key={dialog.title}>
            <Text role="heading" variant="heading" centered style={styles.title}>
              {dialog.title}
            </Text>
          </ScreenReaderFocus>
          <Text color={colors.muted} centered style={styles.message}>
            {dialog.message}
          </Text>
          {dialog.buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
        </ScrollView>
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.gap,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.small, padding: 20 },
  icon: { alignItems: 'center', marginVertical: spacing.tight },
  title: { fontSize: 18, lineHeight: 24 },
  message: { marginBottom: spacing.gap },
});
