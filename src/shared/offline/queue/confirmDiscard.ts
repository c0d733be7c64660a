import { confirm } from '../../../store/dialog';
import { showErrorToast } from '../../../store/toast';
import { t } from '../../i18n';
import type { PendingAction } from './actions';
import { discardAction } from './commands';

export async function confirmDiscard({ id, type, mayHaveArrived }: PendingAction): Promise<void> {
  const kind = type === 'createNotice' ? 'post' : 'change';
  const isSure = await confirm({
    icon: 'delete',
    tone: 'red',
    title: t(`queue.discard.${kind}.title`),
    message: t(`queue.discard.${kind}.${mayHaveArrived ? 'tried' : 'untried'}`),
    action: t('common.discard'),
  });
  if (isSure) await discardAction(id).catch(showErrorToast);
}
