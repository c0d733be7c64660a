import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewStyle } from 'react-native';

/** A screen reader will not move to a view that is still sliding or fading in. */
const ARRIVAL_MS = 350;

/** Takes the screen reader's focus as it appears, and is read as one piece. */
export function ScreenReaderFocus(props: { style?: ViewStyle; children: ReactNode }) {
  const view = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    }, ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View ref={view} accessible {...props} />;
}
