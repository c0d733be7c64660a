import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowsCard } from '../../shared/components/Card';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { spacing } from '../../shared/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <RowsCard>{children}</RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, marginTop: spacing.tight },
});
