import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../shared/components/Banner';
import { ScreenBody } from '../../shared/components/Screen';
import type { ShownNotice } from '../../shared/offline/queue';
import { Discussion } from './comments/Discussion';
import { NoticeArticle } from './NoticeArticle';
import { ReactionBar } from './ReactionBar';

export function NoticeContent({ notice }: { notice: ShownNotice }) {
  const { t } = useTranslation();
  const article = <NoticeArticle notice={notice} />;
  if (notice.unsent) return <ScreenBody>{article}</ScreenBody>;

  return (
    <Discussion notice={notice}>
      <OfflineBanner message={t('comments.offline')} />
      {article}
      <ReactionBar notice={notice} />
    </Discussion>
  );
}
