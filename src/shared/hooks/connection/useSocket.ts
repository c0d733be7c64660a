import { useEffect, useRef } from 'react';
import { isOffline } from '../../../store/connection';
import { refreshQueries } from '../../api/refreshQueries';
import { keepSocketOpen, pollDue, socketOpened } from '../../api/socket';
import { checkHealth } from '../../services/health';
import { useOnForeground } from '../ui/useOnForeground';
import { useOnReconnect } from './useOnReconnect';

/** This also finds a sign-in that has ended, whose socket is refused with no reason given. */
async function pollIfServerIsUp(): Promise<void> {
  if (isOffline()) return;
  const [health] = await Promise.allSettled([checkHealth()]);
  if (health.status === 'fulfilled') pollDue.emit();
}

/** Listens to the server for as long as it is mounted, and refetches what each gap may have missed. */
export function useSocket(token: string): void {
  const socket = useRef<ReturnType<typeof keepSocketOpen>>(null);

  useEffect(() => socketOpened.listen(() => refreshQueries()), []);
  useEffect(() => pollDue.listen(() => refreshQueries()), []);

  useEffect(() => {
    socket.current = keepSocketOpen(token, pollIfServerIsUp);
    return socket.current.stop;
  }, [token]);

  // A socket that slept with the app, or whose network went, can look open and be dead.
  useOnForeground(() => socket.current?.reconnect());
  useOnReconnect(() => socket.current?.reconnect());
}
