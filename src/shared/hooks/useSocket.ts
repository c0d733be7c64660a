import { useEffect, useRef } from 'react';
import { refreshQueries } from '../api/refreshQueries';
import { keepSocketOpen, socketOpened } from '../api/socket';
import { useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';

/** Listens to the server for as long as it is mounted, and refetches what each gap may have missed. */
export function useSocket(token: string): void {
  const socket = useRef<ReturnType<typeof keepSocketOpen>>(null);

  useEffect(() => socketOpened.listen(() => refreshQueries()), []);

  useEffect(() => {
    socket.current = keepSocketOpen(token);
    return socket.current.stop;
  }, [token]);

  // A socket that slept with the app, or whose network went, can look open and be dead.
  useOnForeground(() => socket.current?.reconnect());
  useOnReconnect(() => socket.current?.reconnect());
}
