import { usePreventRemove } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { device } from '../../shared/device';
import type { ScreenProps } from '../../shared/routes';
import { sweepScanFiles } from '../../shared/scan/storage';
import { useScanStore } from '../../store/scan';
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

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const pageCount = useScanStore((state) => state.pages.length);
  const [isResumed] = useState(pageCount > 0);

  useEffect(() => {
    importInterruptedPick().catch(showErrorToast);
    return () => void sweepScanFiles().catch(device().reportError);
  }, []);

  usePreventRemove(pageCount > 0, async ({ data }) => {
    const answer = await askHowToLeave(pageCount);
    if (answer === 'discard') await clearScan().catch(showErrorToast);
    if (answer) navigation.dispatch(data.action);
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
