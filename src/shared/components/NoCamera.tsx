import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  /** The button that says what to do next. */
  children: ReactNode;
}

/** In place of a camera that was refused or did not start. */
export function NoCamera(props: Props) {
  return (
    <Card style={styles.card}>
      <EmptyState icon="camera" tone="amber" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
