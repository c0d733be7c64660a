import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActionProgress, type Phase } from '../../hooks/queue/useQueue';
import { colors, spacing, type IconName, type Tone } from '../../theme';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export const PHASE_LOOKS: Record<Phase, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'clock', tone: 'grey' },
  uploading: { icon: 'syncing', tone: 'blue' },
  sending: { icon: 'syncing', tone: 'blue' },
  retrying: { icon: 'retry', tone: 'amber' },
  failed: { icon: 'error', tone: 'red' },
  done: { icon: 'check', tone: 'green' },
};

/** How far a notice that is not on the server yet has come. It stands where the counts will be. */
export function UnsentStatus({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation();
  const progress = useActionProgress(noticeId);
  if (!progress) return null;

  const { action, phase, fraction } = progress;
  const label = t(`notice.unsent.${phase}`, { percent: Math.round(fraction * 100) });

  return (
    <View style={styles.status}>
      {phase === 'uploading' && <ProgressBar fraction={fraction} label={label} />}
      <Pill label={label} {...PHASE_LOOKS[phase]} />
      {phase === 'failed' && (
        <Text variant="detail" color={colors.danger}>
          {action.lastError}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: spacing.small, marginTop: 2 },
});
