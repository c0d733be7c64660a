import { STARTS_OFFLINE_KEY } from './storageKeys';

/**
 * The dev server is on this computer, so the preview starts online even where the browser has no
 * network. It goes offline when the browser does, as with "Offline" in the developer tools.
 */
export function standInForNetwork(): void {
  let isOnline = localStorage.getItem(STARTS_OFFLINE_KEY) !== 'true';
  Object.defineProperty(navigator, 'onLine', { get: () => isOnline });

  function follow({ type }: Event) {
    isOnline = type === 'online';
    // In a browser that has this object, NetInfo listens only to it.
    const { connection } = navigator as { connection?: EventTarget };
    connection?.dispatchEvent(new Event('change'));
  }

  window.addEventListener('online', follow);
  window.addEventListener('offline', follow);
}
