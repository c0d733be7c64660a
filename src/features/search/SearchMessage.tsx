import { View } from 'react-native';
import { EmptyState } from '../../shared/components/EmptyState';
import type { Tone } from '../../shared/theme';
import { styles } from './search.styles';

/** Stays at the top of the page, where the keyboard cannot cover it. */
export function SearchMessage(props: { tone: Tone; title: string; message: string }) {
  return (
    <View aria-live="polite" style={styles.message}>
      <EmptyState icon="search" {...props} />
    </View>
  );
}
