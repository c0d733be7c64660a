/** Every way in which the app writes a time. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '../i18n';

/** "2 h ago" */
export function formatAge(time: string, now: number): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return t('time.justNow');
  if (minutes < 60) return t('time.minutesAgo', { count: minutes });

  const hours = differenceInHours(now, time);
  if (hours < 24) return t('time.hoursAgo', { count: hours });

  const days = differenceInCalendarDays(now, time);
  return days <= 1 ? t('time.yesterday') : t('time.daysAgo', { count: days });
}

export function isLastDay(expiresAt: string, now: number): boolean {
  return differenceInHours(expiresAt, now) < 24;
}

/** "6 days left". It rounds down, so it never promises more time than there is. */
export function formatTimeLeft(expiresAt: string, now: number): string {
  const hours = differenceInHours(expiresAt, now);
  if (hours >= 24) return t('time.daysLeft', { count: Math.floor(hours / 24) });
  if (hours >= 1) return t('time.hoursLeft', { count: hours });
  return t('time.minutesLeft', { count: Math.max(1, differenceInMinutes(expiresAt, now)) });
}

/** "Thu 14 Jan" */
export function formatWeekday(time: string): string {
  return format(parseISO(time), 'EEE d MMM');
}

/** "14 Jan" */
export function formatDay(time: string): string {
  return format(parseISO(time), 'd MMM');
}

/** "3:12", or "1:03:12" */
export function formatDuration(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = String(Math.floor(whole / 60) % 60);
  const seconds = String(whole % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
