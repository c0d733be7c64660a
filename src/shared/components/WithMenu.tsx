import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** What the content must leave free at its top right. */
export const MENU_BUTTON_ROOM = 32;

interface Props {
  /** Ends the button's label: "Actions for …". */
  name: string;
  onMenu(): void;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  buttonStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/**
 * A card or row whose menu opens from a ⋯, a long press or a screen reader's actions. A list
 * that starts to scroll takes the touch away from it, which cancels the long press.
 */
export function WithMenu({ name, onMenu, buttonStyle, ...content }: Props) {
  const { t } = useTranslation();

  function onLongPress() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onMenu();
  }

  return (
    <View>
      <Touchable
        role={content.onPress ? 'button' : 'none'}
        onLongPress={onLongPress}
        accessibilityActions={[{ name: 'longpress', label: t('menu.show') }]}
        onAccessibilityAction={() => onMenu()}
        {...content}
      />
      <IconButton
        icon="more"
        label={t('menu.for', { name })}
        onPress={onMenu}
        style={[styles.button, buttonStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 8, right: 2 },
});
