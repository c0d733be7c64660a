import { MB } from '@pinweek/contract';
import { t } from '../i18n';

/** "84 KB", "2.1 MB" or "14 MB" */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return t('common.size.kb', { size: String(kilobytes) });

  const megabytes = bytes / MB;
  return t('common.size.mb', { size: megabytes.toFixed(megabytes < 10 ? 1 : 0) });
}

/** "1.3 MB of 2.0 MB" */
export function formatProgress(fraction: number, bytes: number): string {
  return t('attachment.progress', { done: formatSize(fraction * bytes), size: formatSize(bytes) });
}
