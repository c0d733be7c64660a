/** Builds what ships (both phone bundles and the server) and looks inside. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { buildSync } from 'esbuild';
import { TEST_LOGINS } from '../server/testLogins';
import { expo, scratchFolder } from './expo';

const API_URL = 'https://board.invalid';
const DEV_ONLY_TEXT = [...Object.values(TEST_LOGINS), 'pinweek_preview_token'];
const DEV_ONLY_FILE = /^dev\/|\/testing\/|\.test\./;
const HERMES_MAGIC = 'c61fbc03c103191f';

interface Build {
  /** Relative to the repository's root. */
  sources: string[];
  code: Buffer;
}

const output = scratchFolder();
const readJson = (file: string) => JSON.parse(readFileSync(join(output, file), 'utf8'));

function exportBundles(apiUrl: string): void {
  expo(['export', '--source-maps', '--output-dir', output], { EXPO_PUBLIC_API_URL: apiUrl });
}

function readBundle(platform: string): Build {
  const file: string = readJson('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readJson(`${file}.map`).sources;
  return {
    sources: sources.map((source) => source.replace(/^\//, '')),
    code: readFileSync(join(output, file)),
  };
}

function buildServer(): Build {
  const { metafile, outputFiles } = buildSync({
    entryPoints: ['server/src/main.ts'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@pinweek/contract': './contract/src/index.ts' },
    metafile: true,
    write: false,
  });
  return {
    sources: Object.keys(metafile.inputs),
    code: Buffer.concat(outputFiles.map(({ contents }) => contents)),
  };
}

function checkHoldsNothingFromDev(build: () => Build, entryPoint: string): void {
  test('holds no stand-in or test helper', () => {
    const ours = build().sources.filter((source) => !source.includes('node_modules/'));
    const fromDev = ours.filter((source) => DEV_ONLY_FILE.test(source));

    assert.ok(ours.includes(entryPoint));
    assert.deepEqual(fromDev, []);
  });

  test('holds no test login', () => {
    const { code } = build();
    const found = DEV_ONLY_TEXT.filter((text) => code.includes(text));

    assert.deepEqual(found, []);
  });
}

describe('the production server', () => {
  checkHoldsNothingFromDev(buildServer, 'server/src/main.ts');
});

test('a release for a server without https stops, and names the setting', () => {
  assert.throws(() => exportBundles('http://board.invalid'), /needs EXPO_PUBLIC_API_URL/);
});

describe('the release bundle', () => {
  before(() => exportBundles(API_URL));

  for (const platform of ['android', 'ios']) {
    describe(`for ${platform}`, () => {
      checkHoldsNothingFromDev(() => readBundle(platform), 'index.ts');

      // Hermes compiles each regular expression here, and refuses one that it cannot run.
      test('is Hermes bytecode', () => {
        assert.equal(readBundle(platform).code.toString('hex', 0, 8), HERMES_MAGIC);
      });

      test("holds the server's address", () => {
        assert.ok(readBundle(platform).code.includes(API_URL));
      });
    });
  }
});
