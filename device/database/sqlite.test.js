import { range } from 'es-toolkit';

import { NativeDatabase, NativeStatement } from '@/testing/standIns/sqlite';

import { KEPT_STATEMENTS, openSqlite } from './sqlite';

const NOTE = 'SELECT json_quote(note) FROM notes WHERE id = ?';

let sqlite, prepare, finalize;

const openStatements = () => prepare.mock.calls.length - finalize.mock.calls.length;

beforeEach(async () => {
  prepare = jest.spyOn(NativeDatabase.prototype, 'prepareAsync');
  finalize = jest.spyOn(NativeStatement.prototype, 'finalizeAsync');
  sqlite = await openSqlite('notes.db');
  await sqlite.exec("CREATE TABLE notes (id, note); INSERT INTO notes VALUES (1, 'a'), (2, 'b')");
});

afterEach(() => jest.restoreAllMocks());

test('a repeated read is prepared once and sees later writes', async () => {
  expect(await sqlite.json(NOTE, [1])).toBe('a');
  await sqlite.exec("UPDATE notes SET note = 'edited' WHERE id = 1");
  expect(await sqlite.json(NOTE, [1])).toBe('edited');
  expect(await sqlite.json(NOTE, [3])).toBeNull();
  expect(prepare).toHaveBeenCalledTimes(1);
});

test('the same read twice at once gives each its own answer', async () => {
  await sqlite.json(NOTE, [1]);
  expect(await Promise.all([1, 2].map((id) => sqlite.json(NOTE, [id])))).toEqual(['a', 'b']);
  expect(openStatements()).toBe(1);
});

test('a read that failed works the next time', async () => {
  await expect(sqlite.json('SELECT json(?)', ['{'])).rejects.toThrow('malformed JSON');
  expect(openStatements()).toBe(0);
  expect(await sqlite.json('SELECT json(?)', ['[1]'])).toEqual([1]);
});

test('a read leaves no lock behind', async () => {
  await sqlite.json(NOTE, [1]);
  await expect(sqlite.exec('VACUUM')).resolves.toBeUndefined();
});

test('statements are bounded in number, and none outlives the connection', async () => {
  await sqlite.run("INSERT INTO notes VALUES (3, 'c')");
  for (const number of range(KEPT_STATEMENTS * 2)) await sqlite.json(`SELECT ${number}`);
  expect(openStatements()).toBe(KEPT_STATEMENTS);
  await sqlite.close();
  expect(openStatements()).toBe(0);
});
