import { StyleSheet } from 'react-native';
import { spacing } from '../../shared/theme';

/** How far the profile card reaches up over the header. */
const OVERLAP = 48;

export const styles = StyleSheet.create({
  behindCard: { height: OVERLAP - spacing.page },
  body: { marginTop: -OVERLAP },
});
