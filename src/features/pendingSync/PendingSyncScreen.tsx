import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Banner, OfflineBanner } from '../../shared/components/Banner';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { Screen, usePageStyle } from '../../shared/components/Screen';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { useActions } from '../../shared/hooks/queue/useQueue';
import { isWaiting } from '../../shared/offline/queue';
import { useIsOffline } from '../../store/connection';
import { ActionCard } from './ActionCard';

const SENT_LABEL = 'sent-label';

/** What is waiting, in the order in which it will go, and then what went in the last day. */
export function PendingSyncScreen() {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const isOffline = useIsOffline();
  const actions = useActions();

  const waiting = actions.filter(isWaiting).map(({ id }) => id);
  const sent = actions.filter((action) => !isWaiting(action)).map(({ id }) => id);
  const rows = sent.length > 0 ? [...waiting, SENT_LABEL, ...sent.reverse()] : waiting;

  function banner() {
    if (isOffline) {
      const willSend = actions.some((action) => isWaiting(action) && !action.wasRefused);
      return (
        <OfflineBanner message={t(`pendingSync.${willSend ? 'offline' : 'offlineAndEmpty'}`)} />
      );
    }
    const isAllSent = waiting.length === 0 && sent.length > 0;
    return isAllSent ? (
      <Banner icon="synced" tone="green" message={t('pendingSync.allSent')} />
    ) : null;
  }

  return (
    <Screen>
      <Header title={t('pendingSync.title')} exit="back" />
      <FlatList
        data={rows}
        keyExtractor={(row) => row}
        renderItem={({ item: row }) =>
          row === SENT_LABEL ? (
            <SectionLabel>{t('pendingSync.sentToday')}</SectionLabel>
          ) : (
            <ActionCard id={row} />
          )
        }
        ListHeaderComponent={banner()}
        ListEmptyComponent={
          <EmptyState
            icon="synced"
            title={t('pendingSync.empty.title')}
            message={t('pendingSync.empty.message')}
          />
        }
        contentContainerStyle={pageStyle}
      />
    </Screen>
  );
}
