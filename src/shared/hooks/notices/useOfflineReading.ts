import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsCacheOpen } from '../../../store/cacheIndex';
import { useClockStore } from '../../../store/clock';
import { forgetExpired, openCache, savedNoticesChanged } from '../../offline/cache';
import { sendEngagements } from '../../offline/engagement';
import { useUser } from '../account/useUser';
import { useOnReconnect } from '../connection/useOnReconnect';
import { checkSavedNotices } from './checkSavedNotices';
import { NOTICES } from './noticeQueries';
import { rereadSavedNotices } from './useSavedNotices';

/** Keeps the phone's cache open and true, and sends the views and downloads that were made offline. */
export function useOfflineReading(): void {
  const { id, role, departmentId, space } = useUser();

  useEffect(() => {
    void openCache({ id, role, departmentId, space });
    void sendEngagements();
  }, [id, role, departmentId, space]);

  useEffect(() => savedNoticesChanged.listen(rereadSavedNotices), []);
  useEffect(() => useClockStore.subscribe(forgetExpired), []);
  useEffect(() => useClockStore.subscribe(sendEngagements), []);
  useOnReconnect(sendEngagements);

  // As a query, it runs again at each contact: reconnect, foreground, a new socket, pull to refresh.
  useQuery({
    queryKey: [...NOTICES, 'savedCheck'],
    queryFn: ({ signal }) => checkSavedNotices(signal).then(() => null),
    enabled: useIsCacheOpen(),
  });
}
