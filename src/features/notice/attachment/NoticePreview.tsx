import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shareAttachment } from '../../../shared/attachments/handOver';
import { FilePreview } from '../../../shared/components/attachment/FilePreview';
import type { CachedFile } from '../../../shared/hooks/notices/useCachedFile';
import { AwaitedFile } from './AwaitedFile';
import type { NoticeWithFile } from './useNoticeFile';
import { VideoPoster } from './VideoPoster';
import { VideoStream } from './VideoStream';

/** Shows the phone's copy. A video can be streamed before there is one, and then stays a stream. */
export function NoticePreview({ notice, file }: { notice: NoticeWithFile; file: CachedFile }) {
  const navigation = useNavigation();
  const [isStreaming, setIsStreaming] = useState(false);
  const { id: noticeId, attachment } = notice;
  const openElsewhere = () => shareAttachment(notice);

  if (isStreaming) {
    return (
      <VideoStream
        attachment={attachment}
        onUseSavedCopy={file.status === 'ready' ? () => setIsStreaming(false) : undefined}
        onOpenElsewhere={openElsewhere}
      />
    );
  }
  if (file.status === 'ready') {
    return (
      <FilePreview
        file={{ ...attachment, path: file.path }}
        onExpand={() => navigation.navigate('Attachment', { noticeId })}
        onOpenElsewhere={openElsewhere}
      />
    );
  }
  if (attachment.kind === 'video' || file.status === 'tooLarge') {
    return <VideoPoster durationSec={attachment.durationSec} onPlay={() => setIsStreaming(true)} />;
  }
  return <AwaitedFile attachment={attachment} file={file} />;
}
