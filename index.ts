import { registerRootComponent } from 'expo';
import { App } from './App';
import { phone, preparePhone } from './src/phone';
import { installDevice } from './src/shared/device';

installDevice(phone);
preparePhone();
registerRootComponent(App);
