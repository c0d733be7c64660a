/** What version 1 left on a phone must open in every later release. The samples never change. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { goOffline, openApp, sample, see, setPhoneDate, tap } from '../../dev/testing/app';
import { openNotice, searchFor } from '../../dev/testing/reading';
import stores from '../../dev/testing/savedByVersion1/stores.json';
import { http } from '../shared/api/http';
import { device } from '../shared/device';
import { sendEngagements } from '../shared/offline/engagement';
import { isWaiting } from '../shared/offline/queue';
import { savedActions } from '../shared/offline/queue/storage';
import { noticesInTray } from '../shared/push/tray';
import { restoreSession } from '../shared/session';
import { scanPages } from '../store/scan';
import { useSeenNewsStore } from '../store/seenNews';

const ROOT = join(__dirname, '../..');
const NOTICE_ID = '6f1d2c3a-0000-4000-8000-000000000003';
const NOTICE_FILE = 'notices/6f1d2c3a-0000-4000-8000-000000000004.pdf';

const readText = (...path) => readFileSync(join(ROOT, ...path), 'utf8');
const nameIn = (key) => key.split('/')[1];
const putFile = (path) => device().files.write(path, sample('timetable.pdf').bytes);

/** Puts a store's sample on the phone, with the files that it names. */
async function phoneHas(name) {
  const key = Object.keys(stores).find((each) => nameIn(each) === name);
  const saved = JSON.stringify(stores[key]);
  await AsyncStorage.setItem(key, saved);
  for (const [, path] of saved.matchAll(/"path":"(.+?)"/g)) await putFile(path);
}

beforeEach(async () => {
  setPhoneDate(Date.parse('2027-01-04T10:00:00Z'));
  await device().tokens.write('a-saved-token');
  await phoneHas('user');
  await goOffline();
});

test('every saved store has a sample', () => {
  const names = readdirSync(join(ROOT, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => [...readText('src', file).matchAll(/createSavedStore.*\s+name: '(\w+)'/g)])
    .map(([, name]) => name);

  expect(names.sort()).toEqual(Object.keys(stores).map(nameIn).sort());
});

test('the sign-in, the department and the cache open', async () => {
  await device().database.exec(readText('dev/testing/savedByVersion1/cache.sql'));
  await putFile(NOTICE_FILE);
  await openApp();

  await searchFor('timetable');
  await openNotice({ title: 'Exam dates' });

  await see('Which room?');
  await see(/Seen by 184 of 212/);
  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('the queue opens, with all seven kinds of action and its file', async () => {
  await phoneHas('queue');

  await openApp();

  await see('Field trip');
  expect(savedActions().filter(isWaiting)).toHaveLength(7);
  expect(await device().files.size(savedActions()[0].payload.file.path)).not.toBeNull();
});

test('a draft opens, with its file', async () => {
  await phoneHas('drafts');
  await openApp();

  await tap(/New notice|draft/);

  expect(await screen.findByDisplayValue('Reading week')).toBeOnTheScreen();
  await see('reading list.pdf');
});

test('a scan opens, with its pictures', async () => {
  await phoneHas('scan');

  await restoreSession();

  const [page] = scanPages();
  expect(page).toMatchObject({ isReady: true, edits: { finish: 'document' } });
  expect(await device().files.size(page.photo.path)).not.toBeNull();
});

test('a waiting share reaches Compose', async () => {
  await phoneHas('shares');

  await openApp();

  await screen.findByRole('button', { name: 'Remove' });
  await see('circular.pdf');
});

test('a waiting join link is followed', async () => {
  await phoneHas('joinLink');
  const post = jest.spyOn(http, 'post');

  await openApp();

  const code = expect.stringContaining('ABCDEFGH23');
  await waitFor(() => expect(post).toHaveBeenCalledWith('/join/preview', { code }));
});

test('an unsent view and download are sent', async () => {
  await phoneHas('engagements');
  const post = jest.spyOn(http, 'post').mockResolvedValueOnce().mockResolvedValueOnce();

  await restoreSession().then(sendEngagements);

  expect(post).toHaveBeenCalledWith(`/notices/${NOTICE_ID}/view`);
  expect(post).toHaveBeenCalledWith(`/notices/${NOTICE_ID}/download`);
});

test('the record of pushes opens', async () => {
  await phoneHas('push');

  expect(await noticesInTray()).toEqual([NOTICE_ID]);
});

test('the record of news already told opens', async () => {
  await phoneHas('seenNews');

  await restoreSession();

  expect(useSeenNewsStore.getState().changeAt).toBe('2027-01-04T09:00:00.000Z');
});
