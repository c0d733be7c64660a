import { usePreventRemove } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { device } from '../../shared/device';
import type { ScreenProps } from '../../shared/routes';
import { sweepScanFiles } from '../../shared/scan/storage';
import { scanPages, useScanStore } from '../../store/scan';
import { showErrorToast } from '../../store/toast';
import { AdjustScreen } from './adjust/AdjustScreen';
import { CaptureScreen } from './capture/CaptureScreen';
import { importInterruptedPick } from './capture/gallery';
import { PagesScreen } from './pages/PagesScreen';
import { MakePdfScreen } from './pdf/MakePdfScreen';
import { askHowToLeave } from './questions';
import type { ScannerRoutes } from './routes';
import { clearScan } from './scan/pages';

const Stack = createNativeStackNavigator<ScannerRoutes>();

/** Counts the pages afresh: a finished PDF may have cleared them since the last render. */
async function mayLeave(): Promise<boolean> {
  const count = scanPages().length;
  if (count === 0) return true;

  const answer = await askHowToLeave(count);
  if (answer === 'discard') await clearScan().catch(showErrorToast);
  return answer !== null;
}

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const hasPages = useScanStore((state) => state.pages.length > 0);
  const [isResumed] = useState(hasPages);

  useEffect(() => {
    importInterruptedPick().catch(showErrorToast);
    return () => void sweepScanFiles().catch(device().reportError);
  }, []);

  usePreventRemove(hasPages, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  return (
    <Stack.Navigator
      initialRouteName={isResumed ? 'Pages' : 'Capture'}
      screenOptions={{ headerShown: false, animation: 'fade' }}
    >
      <Stack.Screen name="Capture" component={CaptureScreen} />
      <Stack.Screen name="Pages" component={PagesScreen} initialParams={{ isResumed }} />
      {/* A swipe back would take over the drag of a corner near the edge. */}
      <Stack.Screen name="Adjust" component={AdjustScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="MakePdf" component={MakePdfScreen} />
    </Stack.Navigator>
  );
}
