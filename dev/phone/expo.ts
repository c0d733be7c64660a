import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after } from 'node:test';

const EXPO = resolve('node_modules/expo/bin/cli');

/** A folder that goes when the checks in this file end. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'pinweek-check-'));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs Expo's command line with no network and none of the developer's own settings. */
export function expo(args: string[], settings: Record<string, string> = {}): string {
  // Metro caches code with the settings written in. A real build must never get these.
  const cache = resolve('node_modules/.cache/phone-check');
  mkdirSync(cache, { recursive: true });

  const system = { PATH: process.env.PATH, HOME: process.env.HOME, TMPDIR: cache };
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const env = { ...system, ...quiet, ...settings };
  return execFileSync(process.execPath, [EXPO, ...args], { env, encoding: 'utf8', stdio: 'pipe' });
}
