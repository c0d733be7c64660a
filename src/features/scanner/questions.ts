import { MAX_SCAN_PAGES } from '@pinweek/contract';
import { t } from '../../shared/i18n';
import { choose, confirm, inform } from '../../store/dialog';

/** Null means stay. */
export const askHowToLeave = (count: number) =>
  choose(
    {
      icon: 'scan',
      tone: 'amber',
      title: t('scanner.leave.title'),
      message: t('scanner.leave.message', { count }),
    },
    [
      { answer: 'keep', label: t('scanner.leave.keep'), variant: 'primary' },
      { answer: 'discard', label: t('scanner.leave.discard'), variant: 'outline' },
      { answer: null, label: t('common.cancel'), variant: 'quiet' },
    ],
  );

export const askHowToResume = (count: number) =>
  choose(
    {
      icon: 'scan',
      tone: 'green',
      title: t('scanner.resume.title'),
      message: t('scanner.resume.message', { count }),
    },
    [
      { answer: 'continue', label: t('common.continue'), variant: 'primary' },
      { answer: 'startAgain', label: t('scanner.resume.startAgain'), variant: 'outline' },
    ],
  );

export const confirmDiscardingEdits = () =>
  confirm({
    icon: 'edit',
    tone: 'red',
    title: t('scanner.adjust.discardTitle'),
    message: t('scanner.adjust.discardMessage'),
    action: t('common.discard'),
  });

export const tellPageLimit = (message: string) =>
  inform({
    icon: 'info',
    tone: 'amber',
    title: t('scanner.limit.title', { max: MAX_SCAN_PAGES }),
    message,
  });
