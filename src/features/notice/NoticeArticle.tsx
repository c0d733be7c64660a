import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../shared/components/Card';
import { Age, TimeLeftPill } from '../../shared/components/notice/NoticeTimes';
import { UnsentStatus } from '../../shared/components/notice/UnsentStatus';
import { SpacePill } from '../../shared/components/Pill';
import { Text } from '../../shared/components/Text';
import type { ShownNotice } from '../../shared/offline/queue';
import { colors } from '../../shared/theme';
import { formatWeekday } from '../../shared/utils/dates';
import { AttachmentBlock } from './attachment/AttachmentBlock';
import { hasFile } from './attachment/useNoticeFile';
import { LinkedText } from './LinkedText';
import { styles } from './notice.styles';
import { NoticeReach } from './NoticeReach';

export function NoticeArticle({ notice }: { notice: ShownNotice }) {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.pills}>
        {notice.spaces.map((space) => (
          <SpacePill key={space} space={space} />
        ))}
        {!notice.unsent && (
          <TimeLeftPill
            expiresAt={notice.expiresAt}
            earlyLabel={t('notice.expires', { day: formatWeekday(notice.expiresAt) })}
          />
        )}
      </View>
      <Text role="heading" variant="title" selectable>
        {notice.title}
      </Text>
      <Text variant="detail" color={colors.muted}>
        {notice.authorName} · <Age of={notice.createdAt} />
        {notice.editedAt && ` · ${t('notice.edited')}`}
      </Text>
      {notice.body !== '' && <LinkedText text={notice.body} />}
      {hasFile(notice) && <AttachmentBlock notice={notice} />}
      {notice.unsent ? <UnsentStatus noticeId={notice.id} /> : <NoticeReach notice={notice} />}
    </Card>
  );
}
