import { useMutation } from '@tanstack/react-query';
import { isTemporary } from '../../../shared/api/errors';
import { isInDepartment, useUser } from '../../../shared/hooks/account/useUser';
import { useJoinDepartment, usePreviewJoin } from '../../../shared/hooks/department/useJoining';
import { t } from '../../../shared/i18n';
import { messageOf } from '../../../shared/utils/errors';
import { confirm, inform } from '../../../store/dialog';
import { agreesToJoin } from './questions';

/** The one path for a scanned, typed or linked code: look it up, ask, then join. */
export function useJoinWithCode() {
  const user = useUser();
  const preview = usePreviewJoin();
  const join = useJoinDepartment();

  return async function joinWithCode(code: string): Promise<void> {
    const place = await preview.mutateAsync(code);
    if (!(await agreesToJoin(user, place))) return;
    await join.mutateAsync({ code, leaveCurrent: isInDepartment(user) });
  };
}

/** For the form, which shows the try's progress and its error. */
export function useJoinWithTypedCode() {
  return useMutation({ mutationFn: useJoinWithCode() });
}

/** For a try that has no form to show its error. Offers Retry when that could help. */
export async function explainingFailure(tryToJoin: () => Promise<unknown>): Promise<void> {
  try {
    await tryToJoin();
  } catch (error) {
    const words = { title: t('department.join.failed'), message: messageOf(error) };
    if (!isTemporary(error)) return inform({ icon: 'error', tone: 'red', ...words });

    const action = t('common.retry');
    const wantsRetry = await confirm({ icon: 'offline', tone: 'amber', ...words, action });
    if (wantsRetry) await explainingFailure(tryToJoin);
  }
}
