import { Pressable, StyleSheet } from 'react-native';
import { useDebounced } from '../../hooks/ui/useDebounced';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment each time `after` changes, so that the second tap of a double
 * tap does not land on whatever the first one brought under the finger.
 */
export function TapShield({ after }: { after: unknown }) {
  const hasSettled = useDebounced(after, DOUBLE_TAP_MS) === after;
  if (hasSettled) return null;
  return <Pressable aria-hidden testID="tap-shield" style={StyleSheet.absoluteFill} />;
}
