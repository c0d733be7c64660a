import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCacheIndex } from '../../../store/cacheIndex';
import { useHandOverStore, type HandOver } from '../../../store/handOvers';
import { colors, kindTones, shadows, spacing } from '../../theme';
import { formatProgress } from '../../utils/fileSize';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { TintedIcon } from '../TintedIcon';

/** One for each Download or Share that is waiting for its file. */
export function DownloadBars() {
  const handOvers = useHandOverStore((state) => state.handOvers);
  return Object.entries(handOvers).map(([fileKey, job]) => <DownloadBar key={fileKey} {...job} />);
}

function DownloadBar({ attachment, fraction: ownFraction, cancel }: HandOver) {
  const { t } = useTranslation();
  const { fileKey, kind, name, sizeBytes } = attachment;
  const cached = useCacheIndex(({ files }) => files[fileKey]);
  const cacheFraction = cached?.status === 'downloading' ? cached.fraction : null;
  const fraction = ownFraction ?? cacheFraction;
  if (fraction === null) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TintedIcon icon={kind} tone={kindTones[kind]} square />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="detail" color={colors.muted}>
            {formatProgress(fraction, sizeBytes)}
          </Text>
        </View>
        <TextLink label={t('common.cancel')} onPress={cancel} />
      </View>
      <ProgressBar fraction={fraction} label={t('attachment.downloading', { name })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.line, boxShadow: shadows.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
