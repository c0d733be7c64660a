/** Gives each test a new phone, online, with nothing in its memory or on its disk. */
import { Agent } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import axios from 'axios';
import { queryClient } from '../../../src/shared/api/queryClient';
import { installDevice } from '../../../src/shared/device';
import { createTestPhone } from '../device';
import { openLink, type Link } from '../link';
import { serverUrl } from '../people';
import { setCameraAccess } from './camera';
import { resetStores } from './stores';
import { resetSystem } from './system';

export let phone: ReturnType<typeof createTestPhone>;
export let link: Link;

const requests = new Agent();
Object.assign(axios.defaults, { httpAgent: requests, proxy: false });

// On a first run, a screen that loads late is compiled while its test waits for it.
configure({ asyncUtilTimeout: 30_000 });

// React Query's five-minute clean-up timers would keep Jest from ending.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** As when the system ends the app: its requests die and its memory goes. Its disk stays. */
export async function quitApp() {
  await cleanupAsync();
  queryClient.clear();
  requests.destroy();
  // One turn for the connections to close, and one for their requests to fail.
  await nextTurn();
  await nextTurn();
  resetStores();
}

beforeEach(async () => {
  resetSystem();
  setCameraAccess('allowed');
  link = await openLink(serverUrl());
  phone = createTestPhone(link.url);
  installDevice(phone.device);
});

afterEach(async () => {
  await quitApp();
  jest.useRealTimers();
  await AsyncStorage.clear();
  link.close();
  phone.erase();
});
