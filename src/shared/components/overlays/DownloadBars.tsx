import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useCacheIndex } from '../../../store/cacheIndex';
import { useHandOverStore } from '../../../store/handOvers';
import { useDebounced } from '../../hooks/ui/useDebounced';
import { colors, kindTones, shadows, spacing } from '../../theme';
import { formatProgress } from '../../utils/fileSize';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { TintedIcon } from '../TintedIcon';

/** So that a quick download flashes nothing, and a double tap cannot land on Cancel. */
const SHOW_AFTER_MS = 300;

/** One for each Download or Share that is waiting for its file. */
export function DownloadBars() {
  const fileKeys = useHandOverStore(useShallow(({ handOvers }) => Object.keys(handOvers)));
  const shownKeys = useDebounced(fileKeys, SHOW_AFTER_MS);
  return shownKeys.map((fileKey) => <DownloadBar key={fileKey} fileKey={fileKey} />);
}

function DownloadBar({ fileKey }: { fileKey: string }) {
  const { t } = useTranslation();
  const handOver = useHandOverStore(({ handOvers }) => handOvers[fileKey]);
  const cached = useCacheIndex(({ files }) => files[fileKey]);
  const cacheFraction = cached?.status === 'downloading' ? cached.fraction : null;
  const fraction = handOver?.fraction ?? cacheFraction;
  if (!handOver || fraction === null) return null;

  const { kind, name, sizeBytes } = handOver.attachment;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TintedIcon icon={kind} tone={kindTones[kind]} square />
        <View style={styles.words}>
          <Text variant="bodyStrong" color={colors.white} numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="detail" color={colors.white}>
            {formatProgress(fraction, sizeBytes)}
          </Text>
        </View>
        <TextLink
          label={t('common.cancel')}
          color={colors.actionOnDark}
          onPress={handOver.cancel}
        />
      </View>
      <ProgressBar onDark fraction={fraction} label={t('attachment.downloading', { name })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.text, boxShadow: shadows.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
