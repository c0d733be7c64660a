import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/components/Text';
import { TintedIcon } from '../../shared/components/TintedIcon';
import { colors, spacing, type IconName, type Tone } from '../../shared/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  heading: string;
  message: string;
}

/** Opens a short form by saying what it is for. */
export function Intro({ icon, tone, heading, message }: Props) {
  return (
    <View style={styles.intro}>
      <View style={styles.icon}>
        <TintedIcon icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" variant="title" centered>
        {heading}
      </Text>
      <Text color={colors.muted} centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.small, padding: spacing.small },
  icon: { alignItems: 'center' },
});
