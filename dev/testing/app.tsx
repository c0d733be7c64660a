/** Drives the whole app, as a user and their phone would. */
import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { quitApp } from './jest/lifecycle';
import type { Person } from './people';
import { signInPhoneAs } from './phone';

export * from './files';
export * from './people';
export * from './phone';
export * from './steps';

/** Resolves once the first screen shows. The app is signed in if this phone was before. */
export async function openApp() {
  // Replies and socket events come when they come, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await renderAsync(<App />);
  await screen.findAllByText(/./);
}

export async function openAppAs(person: Person) {
  await signInPhoneAs(person);
  await openApp();
}

export async function restartApp() {
  await quitApp();
  await openApp();
}
