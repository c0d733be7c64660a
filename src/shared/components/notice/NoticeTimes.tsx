/** These follow the clock by themselves, so that time passing draws no whole card again. */
import { useClockStore } from '../../../store/clock';
import { formatAge, formatTimeLeft, isLastDay } from '../../utils/dates';
import { Pill } from '../Pill';

/** Goes inside a `Text`. */
export function Age({ of }: { of: string }) {
  return useClockStore(({ now }) => formatAge(of, now));
}

interface TimeLeftProps {
  expiresAt: string;
  /** Stands in for the countdown until the last day. */
  earlyLabel?: string;
}

export function TimeLeftPill({ expiresAt, earlyLabel }: TimeLeftProps) {
  const timeLeft = useClockStore(({ now }) => formatTimeLeft(expiresAt, now));
  const isUrgent = useClockStore(({ now }) => isLastDay(expiresAt, now));

  if (isUrgent) return <Pill icon="clock" tone="amber" label={timeLeft} />;
  return <Pill icon="clock" label={earlyLabel ?? timeLeft} />;
}
