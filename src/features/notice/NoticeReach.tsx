import { isStaffMember, type Notice } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '../../shared/components/notice/Figure';
import { useUser } from '../../shared/hooks/account/useUser';
import { useDepartment } from '../../shared/hooks/department/useDepartment';
import { useSavedNotice } from '../../shared/hooks/notices/useSavedNotices';
import { describeAudience } from '../../shared/utils/audience';
import { styles } from './notice.styles';

/** Views and downloads. Staff also learn how many students could have seen the notice. */
export function NoticeReach({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const department = useDepartment().data;
  const views = isStaffMember(useUser())
    ? describeAudience(notice, department)
    : t('notice.counts.view', { count: notice.viewCount });

  return (
    <View style={styles.reach}>
      <Figure icon="view" text={views} />
      {notice.attachment ? (
        <Figure
          icon="download"
          text={t('notice.counts.download', { count: notice.downloadCount })}
        />
      ) : (
        <SavedMark noticeId={notice.id} />
      )}
    </View>
  );
}

/** For a notice that is all text. One with a file says this beside the file. */
function SavedMark({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation();
  const saved = useSavedNotice(noticeId, true);
  return saved.data ? <Figure icon="synced" text={t('attachment.whereabouts.ready')} /> : null;
}
