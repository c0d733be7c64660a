import { isStaffMember, type Actor, type Department } from '@pinweek/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { openMenu } from '../../store/menu';
import { MenuHead } from '../components/overlays/MenuHead';
import { useUser } from '../hooks/account/useUser';
import { useDepartment } from '../hooks/department/useDepartment';
import { t } from '../i18n';
import type { ShownNotice } from '../offline/queue';
import { describeAudience } from '../utils/audience';
import { formatAge } from '../utils/dates';
import { noticeItems } from './noticeItems';

function factsAbout(notice: ShownNotice, user: Actor, department?: Department): string[] {
  if (notice.unsent) return [t('menu.notice.unsent')];
  if (!isStaffMember(user)) return [notice.authorName, formatAge(notice.createdAt, Date.now())];

  const audience = describeAudience(notice, department);
  if (!notice.attachment) return [audience];
  return [audience, t('notice.counts.download', { count: notice.downloadCount })];
}

/** Returns how to open a notice's menu. It seldom changes, so memoised cards can take it. */
export function useNoticeMenu(onDeleted?: () => void) {
  const user = useUser();
  const navigation = useNavigation();
  const department = useDepartment().data;

  return useCallback(
    (notice: ShownNotice) => {
      const detail = factsAbout(notice, user, department).join(' · ');
      openMenu({
        head: <MenuHead title={notice.title} detail={detail} />,
        items: noticeItems(user, notice, {
          compose: (mode) => navigation.navigate('Compose', { mode, notice }),
          onDeleted,
        }),
        target: { noticeId: notice.id },
      });
    },
    [user, navigation, department, onDeleted],
  );
}
