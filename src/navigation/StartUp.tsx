import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { restoreSession } from '../shared/session';
import { fontFiles } from '../shared/theme';

void SplashScreen.preventAutoHideAsync();

/** Nothing here needs the network. */
function readWhatThePhoneHas() {
  return Promise.all([loadFonts({ ...fontFiles, ...Ionicons.font }), restoreSession()]);
}

/** Holds the splash until the app can draw its first screen. A failure reaches the recovery screen. */
export function StartUp({ children }: { children: ReactNode }) {
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);

  useEffect(() => {
    readWhatThePhoneHas()
      .then(() => setIsReady(true), setFailure)
      .finally(SplashScreen.hide);
  }, []);

  if (failure) throw failure;
  return isReady ? children : null;
}
