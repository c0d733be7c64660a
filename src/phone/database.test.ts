import { Database } from 'node-sqlite3-wasm';

const mockOpen = jest.fn();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpen }));

let database;
let sqlite;

beforeEach(async () => {
  sqlite = new Database();
  mockOpen.mockReset().mockResolvedValue({
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.run(sql, values),
    getAllAsync: async (sql, values) => sqlite.all(sql, values),
  });
  jest.resetModules();
  ({ database } = await import('./database'));
});

afterEach(() => sqlite.close());

test('statements run in the order given, with their values bound', async () => {
  const [, , rows] = await Promise.all([
    database.exec('CREATE TABLE notices (title)'),
    database.run('INSERT INTO notices VALUES (?)', ["Dean's list"]),
    database.all('SELECT title FROM notices WHERE title = ?', ["Dean's list"]),
  ]);

  expect(rows).toEqual([{ title: "Dean's list" }]);
});

test('all statements share one connection', async () => {
  await Promise.all([database.exec('SELECT 1'), database.exec('SELECT 2')]);

  expect(mockOpen).toHaveBeenCalledTimes(1);
});

test('the connection is opened so that closing it cannot crash FTS5', async () => {
  await database.exec('SELECT 1');

  expect(mockOpen.mock.lastCall[1]).toEqual({ finalizeUnusedStatementsBeforeClosing: false });
});

test('a database that failed to open is tried again', async () => {
  mockOpen.mockRejectedValueOnce(new Error('disk is full'));
  await expect(database.exec('SELECT 1')).rejects.toThrow('disk is full');

  expect(await database.all('SELECT 1 AS one', [])).toEqual([{ one: 1 }]);
});
