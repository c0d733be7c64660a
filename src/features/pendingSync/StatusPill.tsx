import { useTranslation } from 'react-i18next';
import { Pill } from '../../shared/components/Pill';
import type { Phase } from '../../shared/hooks/useQueue';
import type { Tone } from '../../shared/theme';

type Status = Phase | 'dropped';

const STATUS_TONES: Record<Status, Tone> = {
  queued: 'grey',
  uploading: 'blue',
  sending: 'blue',
  retrying: 'amber',
  failed: 'red',
  done: 'green',
  dropped: 'grey',
};

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`pendingSync.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'done' ? 'check' : undefined}
    />
  );
}
