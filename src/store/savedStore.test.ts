import AsyncStorage from '@react-native-async-storage/async-storage';
import { device } from '../shared/device';
import { createSavedStore } from './savedStore';
import { useToastStore } from './toast';

async function openNotes(owner = 'mira') {
  const store = createSavedStore({ name: 'notes', version: 1, empty: { notes: [] } });
  await store.open(owner);
  return store;
}

const add = (store, note) => store.save(({ notes }) => ({ notes: [...notes, note] }));

beforeEach(() => AsyncStorage.clear());

test('what was saved is there after a restart', async () => {
  await add(await openNotes(), 'Lab moved');

  const reopened = await openNotes();

  expect(reopened.getState().notes).toEqual(['Lab moved']);
});

test('changes made at the same moment all count, in order', async () => {
  const store = await openNotes();

  await Promise.all([add(store, 'first'), add(store, 'second')]);

  expect(store.getState().notes).toEqual(['first', 'second']);
});

test("one owner does not see another's state", async () => {
  await add(await openNotes('mira'), 'Lab moved');

  const someoneElses = await openNotes('omar');

  expect(someoneElses.getState().notes).toEqual([]);
});

test('a write that fails names the likely cause and changes nothing', async () => {
  const store = await openNotes();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(add(store, 'Lab moved')).rejects.toThrow('storage may be full');

  expect(store.getState().notes).toEqual([]);
});

test.each(['{"version":1,"state":{"no', 'null', '{}'])(
  'a damaged value, %j, opens empty and the user is told',
  async (damaged) => {
    device().reportError.mockImplementation();
    await AsyncStorage.setItem('pinweek/notes/mira', damaged);

    const store = await openNotes();

    expect(store.getState().notes).toEqual([]);
    expect(useToastStore.getState().toast.message).toMatch('damaged');
  },
);

test("a later release's value is left as it is, and the user is asked to update", async () => {
  const newer = '{"version":2,"state":{"pages":[]}}';
  await AsyncStorage.setItem('pinweek/notes/mira', newer);

  await expect(openNotes()).rejects.toThrow('Update the app');

  expect(await AsyncStorage.getItem('pinweek/notes/mira')).toBe(newer);
});
