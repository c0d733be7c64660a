import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { spacing } from '../../shared/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  rows: { gap: 0, paddingVertical: spacing.small },
});
