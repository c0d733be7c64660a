import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Keeps Chromium from calling home, and from finding any computer but this one. */
const LOCAL_ONLY_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Spaces letters as a phone does. */
const UNHINTED_TEXT = '--font-render-hinting=none';

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to it.');
  return found;
}

export function launchOptions(moreFlags: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [...LOCAL_ONLY_FLAGS, UNHINTED_TEXT, ...moreFlags],
  };
}
