import type { Attachment } from '@pinweek/contract';
import { StyleSheet, View } from 'react-native';
import { colors, kindTones, radius, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { formatSize } from '../../utils/fileSize';
import { Text } from '../Text';
import { TintedIcon } from '../TintedIcon';
import { Highlighted } from './Highlighted';

export function AttachmentChip({ attachment, query }: { attachment: Attachment; query?: string }) {
  const { kind, name, sizeBytes, durationSec } = attachment;

  return (
    <View style={styles.chip}>
      <TintedIcon icon={kind} tone={kindTones[kind]} size={32} square />
      <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
        <Highlighted text={name} query={query} lead={12} />
      </Text>
      <Text variant="detail" color={colors.muted}>
        {durationSec ? formatDuration(durationSec) : formatSize(sizeBytes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 6,
    paddingRight: spacing.gap,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  name: { flex: 1 },
});
