import { useTranslation } from 'react-i18next';
import { PHASE_LOOKS } from '../../shared/components/notice/UnsentStatus';
import { Pill } from '../../shared/components/Pill';
import type { Phase } from '../../shared/hooks/queue/useQueue';

type Status = Phase | 'dropped';

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`pendingSync.status.${status}`)}
      tone={status === 'dropped' ? 'grey' : PHASE_LOOKS[status].tone}
      icon={status === 'done' ? 'check' : undefined}
    />
  );
}
