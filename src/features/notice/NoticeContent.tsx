import type { Notice } from '@pinweek/contract';
import { ScreenBody } from '../../shared/components/Screen';
import { NoticeArticle } from './NoticeArticle';

export function NoticeContent({ notice }: { notice: Notice }) {
  return (
    <ScreenBody>
      <NoticeArticle notice={notice} />
    </ScreenBody>
  );
}
