import type { Moderation, ModerationRow } from '@pinweek/contract';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../shared/components/Banner';
import { Header } from '../../shared/components/Header';
import { TapShield } from '../../shared/components/overlays/TapShield';
import { PagedList } from '../../shared/components/PagedList';
import { Screen } from '../../shared/components/Screen';
import { useModeration } from '../../shared/hooks/comments/useModeration';
import { useIsOffline } from '../../store/connection';
import { CommentCard } from './CommentCard';
import { LatestHeading, ReportedHeading } from './Headings';
import { SpaceSwitches } from './SpaceSwitches';

type Entry =
  | { id: 'reported' | 'switches' | 'latest'; moderation: Moderation }
  | { id: string; row: ModerationRow; isReported: boolean };

function entriesOf(moderation: Moderation): Entry[] {
  return [
    { id: 'reported', moderation },
    ...moderation.reported.map((row) => ({ id: row.id, row, isReported: true })),
    { id: 'switches', moderation },
    { id: 'latest', moderation },
    ...moderation.latest.map((row) => ({ id: row.id, row, isReported: false })),
  ];
}

function renderEntry({ item: entry }: { item: Entry }) {
  if ('row' in entry) return <CommentCard row={entry.row} isReported={entry.isReported} />;
  if (entry.id === 'reported') return <ReportedHeading {...entry.moderation} />;
  if (entry.id === 'latest') return <LatestHeading {...entry.moderation} />;
  return <SpaceSwitches />;
}

export function ModerationScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { moderation, error, isLoading, refetch } = useModeration();
  const offlineMessage = t(moderation ? 'moderation.offline' : 'moderation.offlineAndEmpty');

  return (
    <Screen>
      <Header title={t('common.tabs.Moderation')} />
      <PagedList
        testID="moderation-list"
        items={moderation ? entriesOf(moderation) : []}
        renderItem={renderEntry}
        list={{ isLoading, error: isOffline ? null : error, retry: refetch, refresh: refetch }}
        header={isOffline ? <OfflineBanner message={offlineMessage} /> : null}
        empty={<SpaceSwitches />}
      />
      <TapShield after={moderation?.reportedTotal} />
    </Screen>
  );
}
