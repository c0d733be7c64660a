import type { TokenStore } from '../../../src/shared/device';
import { TOKEN_KEY } from '../storageKeys';

/** Browsers send no header with a socket or streamed media, so the dev server takes this cookie. */
function setCookie(token: string | null) {
  document.cookie = `pinweek_preview_token=${token ?? ''}; path=/; samesite=strict`;
}

export const tokens: TokenStore = {
  async read() {
    const token = localStorage.getItem(TOKEN_KEY);
    setCookie(token);
    return token;
  },
  async write(token) {
    localStorage.setItem(TOKEN_KEY, token);
    setCookie(token);
  },
  async clear() {
    localStorage.removeItem(TOKEN_KEY);
    setCookie(null);
  },
};
