import { ScreenBody } from '../../shared/components/Screen';
import type { ShownNotice } from '../../shared/offline/queue';
import { NoticeArticle } from './NoticeArticle';

export function NoticeContent({ notice }: { notice: ShownNotice }) {
  return (
    <ScreenBody>
      <NoticeArticle notice={notice} />
    </ScreenBody>
  );
}
