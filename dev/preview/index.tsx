import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';
import { installDevice } from '../../src/shared/device';
import { openBrowserDevice } from './device';
import { endLongPressesQuietly } from './longPress';
import { standInForNetwork } from './network';

const locateFile = (name: string) => `/vendor/${name}`;

async function start() {
  standInForNetwork();
  endLongPressesQuietly();
  // react-native-web lacks the call that moves a screen reader's focus.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  prepareZXingModule({ overrides: { locateFile } });
  const [device] = await Promise.all([openBrowserDevice(), LoadSkiaWeb({ locateFile })]);
  installDevice(device);

  // Skia looks for its engine as it is imported, so the app is imported last.
  const { App } = await import('../../App');
  registerRootComponent(App);
}

start();
