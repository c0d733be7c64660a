import { StyleSheet, View } from 'react-native';
import { colors, spacing, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  text: string;
  'aria-label'?: string;
}

/** A count beside its icon. */
export function Figure({ icon, text, ...spoken }: Props) {
  return (
    <View style={styles.figure}>
      <Icon name={icon} size={17} growsWithText />
      <Text variant="detail" color={colors.muted} style={styles.text} {...spoken}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  text: { flexShrink: 1 },
});
