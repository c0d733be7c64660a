import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';

/** How far the profile card reaches up over the header. */
export const OVERLAP = 48;

export const styles = StyleSheet.create({
  behindCard: { height: OVERLAP - spacing.gap },
  body: { marginTop: -OVERLAP },
});
