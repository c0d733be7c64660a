import type { AttachmentKind } from '@pinweek/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { TintedIcon } from '../../../shared/components/TintedIcon';
import { colors, kindTones } from '../../../shared/theme';
import { styles } from '../compose.styles';

export interface FileLabel {
  /** Unknown until the file has been read. */
  kind?: AttachmentKind;
  name: string;
  detail: string;
}

export function FileRow({ kind, name, detail, children }: FileLabel & { children?: ReactNode }) {
  return (
    <View style={styles.fileRow}>
      <TintedIcon icon={kind ?? 'file'} tone={kind ? kindTones[kind] : 'grey'} size={44} square />
      <View style={styles.fileWords}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color={colors.muted}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}
