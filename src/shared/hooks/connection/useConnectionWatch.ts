import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnectionStore } from '../../../store/connection';
import { checkHealth } from '../../services/health';
import { useOnForeground } from '../ui/useOnForeground';
import { useOnReconnect } from './useOnReconnect';

const PROBE_INTERVAL_MS = 10_000;

function noteNetwork({ isConnected }: NetInfoState): void {
  const hasNetwork = isConnected !== false;
  if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
  // A new network deserves a try, whatever became of requests on the last one.
  useConnectionStore.setState({ hasNetwork, serverAnswers: hasNetwork });
}

const refetchStale = () => focusManager.onFocus();

/** Keeps the connection store true, and tells React Query when to refetch. */
export function useConnectionWatch(): void {
  const serverIsSilent = useConnectionStore((now) => now.hasNetwork && !now.serverAnswers);

  useEffect(() => NetInfo.addEventListener(noteNetwork), []);
  useOnReconnect(refetchStale);
  useOnForeground(refetchStale);

  useEffect(() => {
    if (!serverIsSilent) return;
    // Any reply marks the server as answering, so the probe's own result is of no interest.
    const probe = setInterval(() => Promise.allSettled([checkHealth()]), PROBE_INTERVAL_MS);
    return () => clearInterval(probe);
  }, [serverIsSilent]);
}
