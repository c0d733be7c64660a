import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A dark pill in the corner of a preview. */
export function CornerTag({ icon, label }: { icon: IconName; label?: string }) {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color={colors.white} />
      {label && (
        <Text variant="pill" color={colors.white} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.small,
    paddingVertical: 5,
    borderRadius: radius.round,
    backgroundColor: colors.tag,
  },
});
