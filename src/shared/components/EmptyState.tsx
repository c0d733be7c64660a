import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type IconName, type Tone } from '../theme';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'green', title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <TintedIcon icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text color={colors.muted} centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.wide,
  },
  words: { alignSelf: 'stretch', gap: spacing.tight },
});
