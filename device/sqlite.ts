import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { NOT_ENOUGH_STORAGE, messageOf } from '@/utils/errors';

import { claimStorage } from './soleInstance';

type Params = (string | number | null)[];

export interface Sqlite {
  exec(script: string): Promise<void>;
  run(source: string, params?: Params): Promise<void>;
  /** The first cell of the first row, read as JSON. Null when there is no row. */
  json<T>(source: string, params?: Params): Promise<T>;
  close(): Promise<void>;
}

/** A browser that has run out of its quota makes SQLite report an I/O error. */
function rethrow(error: unknown): never {
  const isOverQuota = Platform.OS === 'web' && messageOf(error).includes('disk I/O error');
  throw isOverQuota ? new Error(NOT_ENOUGH_STORAGE, { cause: error }) : error;
}

export async function openSqlite(name: string): Promise<Sqlite> {
  await claimStorage();
  const database = await openDatabaseAsync(name);

  // Not runAsync: in the browser its error from finalising hides the real one, a full disk included.
  async function firstCell(source: string, params: Params): Promise<string | number | null> {
    const statement = await database.prepareAsync(source);
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, string | number>>(params);
      return (await result.getAllAsync())[0]?.[0] ?? null;
    } catch (error) {
      return rethrow(error);
    } finally {
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    exec: (script) => database.execAsync(script).catch(rethrow),
    run: async (source, params = []) => void (await firstCell(source, params)),
    json: async <T>(source: string, params: Params = []) =>
      JSON.parse(String(await firstCell(source, params))) as T,
    close: () => database.closeAsync(),
  };
}

export function deleteSqlite(name: string): Promise<void> {
  return deleteDatabaseAsync(name);
}
