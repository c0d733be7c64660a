import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shareAttachment } from '../../../shared/attachments/handOver';
import { FileProblem } from '../../../shared/components/attachment/FileProblem';
import { FullScreenHeader } from '../../../shared/components/FullScreenHeader';
import { IconButton } from '../../../shared/components/IconButton';
import { ScreenBody } from '../../../shared/components/Screen';
import { device } from '../../../shared/device';
import { useNotice } from '../../../shared/hooks/notices/useNotice';
import type { ScreenProps } from '../../../shared/routes';
import { styles } from './attachment.styles';
import { AwaitedFile } from './AwaitedFile';
import { PdfReader } from './PdfReader';
import { hasFile, useNoticeFile, type NoticeWithFile } from './useNoticeFile';
import { ZoomableImage } from './ZoomableImage';

/** An open notice's PDF or image, full screen. It closes when the notice or the file goes. */
export function AttachmentScreen({ route, navigation }: ScreenProps<'Attachment'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { notice, goneReason } = useNotice(route.params.noticeId);
  const canShow = hasFile(notice) && ['pdf', 'image'].includes(notice.attachment.kind);
  const isGone = !canShow && Boolean(notice ?? goneReason);

  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);

  return (
    <View style={styles.screen}>
      <FullScreenHeader
        title={notice?.attachment?.name ?? t('notice.title')}
        exit="close"
        action={
          canShow && (
            <IconButton
              icon="share"
              label={t('attachment.share')}
              variant="glass"
              onPress={() => shareAttachment(notice)}
            />
          )
        }
      />
      {canShow && <WholeFile key={notice.attachment.fileKey} notice={notice} />}
    </View>
  );
}

function WholeFile({ notice }: { notice: NoticeWithFile }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const file = useNoticeFile(notice);
  const { kind, name } = notice.attachment;
  const Viewer = kind === 'pdf' ? PdfReader : ZoomableImage;

  if (file.status === 'downloading' || file.status === 'failed') {
    return (
      <ScreenBody>
        <AwaitedFile attachment={notice.attachment} file={file} />
      </ScreenBody>
    );
  }
  if (hasFailed || file.status === 'tooLarge') {
    return (
      <ScreenBody>
        <FileProblem
          message={t(`attachment.cannotShow.${kind}`)}
          onRetry={() => setHasFailed(false)}
          onOpenElsewhere={() => shareAttachment(notice)}
        />
      </ScreenBody>
    );
  }
  return (
    <Viewer uri={device().files.uriOf(file.path)} name={name} onError={() => setHasFailed(true)} />
  );
}
