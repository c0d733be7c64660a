import { useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Sortable from 'react-native-sortables';

export interface SpokenAction {
  name: string;
  label: string;
  run(): void;
}

interface Props extends ViewProps {
  label: string;
  onPress(): void;
  /** What a screen reader offers besides pressing. */
  moreActions?: SpokenAction[];
}

/** A button inside the grid, where only the grid's own touchable can tell a tap from a drag. */
export function GridButton({ label, onPress, moreActions = [], style, ...props }: Props) {
  const [isPressed, setIsPressed] = useState(false);
  const actions = [{ name: 'activate', label, run: onPress }, ...moreActions];

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      onAccessibilityTap={onPress}
      onTap={onPress}
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
