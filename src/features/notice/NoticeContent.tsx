import { ScreenBody } from '../../shared/components/Screen';
import type { ShownNotice } from '../../shared/offline/queue';
import { Discussion } from './comments/Discussion';
import { NoticeArticle } from './NoticeArticle';
import { ReactionBar } from './ReactionBar';

export function NoticeContent({ notice }: { notice: ShownNotice }) {
  const article = <NoticeArticle notice={notice} />;
  if (notice.unsent) return <ScreenBody>{article}</ScreenBody>;

  return (
    <Discussion notice={notice}>
      {article}
      <ReactionBar notice={notice} />
    </Discussion>
  );
}
