import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Enough of the attachment's card to show its name, progress and Cancel. */
const CARD_HEAD_HEIGHT = 130;

/**
 * On a small phone, or under long details, the attachment's card lies below the screen. This
 * brings it into view each time that `cardKey` changes, unless the user is typing.
 */
export function useScrollToCard(
  cardKey: string | undefined,
  fields: RefObject<TextInput | null>[],
) {
  const shownKey = useRef(cardKey);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const formHeight = useRef(0);
  const animated = !useReducedMotion();

  function onFormLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    formHeight.current = layout.height;
  }

  function onCardLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isCovered = layout.width === 0;
    if (isCovered || cardKey === shownKey.current) return;
    shownKey.current = cardKey;
    if (fields.some((field) => field.current?.isFocused())) return;

    const y = Math.max(0, layout.y + CARD_HEAD_HEIGHT - formHeight.current);
    scroller.current?.scrollTo({ y, animated });
  }

  return { scroller, onFormLayout, onCardLayout };
}
