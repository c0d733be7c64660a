import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../shared/components/Card';
import { Text } from '../../shared/components/Text';
import { TintedIcon } from '../../shared/components/TintedIcon';
import { useActionProgress, useIsHeld } from '../../shared/hooks/queue/useQueue';
import { fileOf, type PendingAction } from '../../shared/offline/queue';
import { colors, type IconName, type Tone } from '../../shared/theme';
import { formatAge } from '../../shared/utils/dates';
import { useClockStore } from '../../store/clock';
import { DiscardOrRetry, QuietDiscard } from './ActionButtons';
import { NextTry, Note, UploadProgress } from './ActionNotes';
import { detailOf, titleOf } from './describeAction';
import { ICON_SIZE, NARROWEST_WORDS, styles } from './pendingSync.styles';
import { StatusPill } from './StatusPill';

const NO_BREAK_SPACE = '\u00a0';

const ACTION_ICONS: Record<PendingAction['type'], { icon: IconName; tone: Tone }> = {
  createNotice: { icon: 'post', tone: 'green' },
  editNotice: { icon: 'edit', tone: 'blue' },
  deleteNotice: { icon: 'delete', tone: 'red' },
  hideComment: { icon: 'hide', tone: 'amber' },
  restoreComment: { icon: 'view', tone: 'green' },
  deleteComment: { icon: 'delete', tone: 'red' },
  toggleComments: { icon: 'commentSwitch', tone: 'violet' },
};

export const ActionCard = memo(function ActionCard({ id }: { id: string }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { now } = useClockStore();
  const progress = useActionProgress(id);
  const isHeld = useIsHeld(progress?.action);
  if (!progress) return null;

  const { action, phase, fraction } = progress;
  const title = titleOf(action);
  const detail = detailOf(action);
  const age = formatAge(action.doneAt ?? action.createdAt, now).replaceAll(' ', NO_BREAK_SPACE);
  const file = fileOf(action);
  const wasDropped = phase === 'done' && action.lastError !== null;
  const hasNotes = action.lastError !== null || isHeld;
  const needsDecision = phase === 'failed' || phase === 'retrying';
  const canBeStopped = phase === 'queued' || phase === 'uploading';

  return (
    <Card>
      <View style={styles.row}>
        <TintedIcon {...ACTION_ICONS[action.type]} size={ICON_SIZE} />
        <View accessible style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          <Note>{detail ? `${detail} · ${age}` : age}</Note>
        </View>
        <View style={styles.status}>
          <StatusPill status={wasDropped ? 'dropped' : phase} />
          {canBeStopped && <QuietDiscard action={action} title={title} />}
        </View>
      </View>
      {hasNotes && (
        <View accessible style={styles.notes}>
          {action.lastError !== null && (
            <Text variant="detailStrong" color={phase === 'failed' ? colors.danger : colors.muted}>
              {action.lastError}
            </Text>
          )}
          {phase === 'retrying' && action.nextTryAt !== null && <NextTry at={action.nextTryAt} />}
          {isHeld && <Note>{t('pendingSync.held')}</Note>}
        </View>
      )}
      {phase === 'uploading' && file && <UploadProgress file={file} fraction={fraction} />}
      {needsDecision && <DiscardOrRetry action={action} title={title} />}
    </Card>
  );
});
