// A local log, kept only for those who opt in. Nothing is ever sent.
import { transact, withSql } from '@/db/connection';
import { readSetting, writeSetting, type LoggedError } from '@/db/settings';
import { messageOf } from '@/utils/errors';
import { nowIso } from '@/utils/time';

const KEPT_ENTRIES = 50;
const ENTRY_LENGTH = 2_000;

/** Never fails: there is nowhere left to report that. */
export async function noteFailure(error: unknown): Promise<void> {
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  const text = stack.includes(messageOf(error)) ? stack : `${messageOf(error)}\n${stack}`;
  await withSql(async (sql) => {
    if (!(await readSetting(sql, 'crashReports'))) return;
    const entries = [
      ...((await readSetting(sql, 'errorLog')) ?? []),
      { at: nowIso(), message: text.slice(0, ENTRY_LENGTH) },
    ];
    await writeSetting(sql, 'errorLog', entries.slice(-KEPT_ENTRIES));
  }).catch(() => undefined);
}

export function loadErrorLog(): Promise<{ isOn: boolean; entries: LoggedError[] }> {
  return withSql(async (sql) => ({
    isOn: (await readSetting(sql, 'crashReports')) ?? false,
    entries: (await readSetting(sql, 'errorLog')) ?? [],
  }));
}

/** Opting out also empties the log. */
export function setCrashReports(isOn: boolean): Promise<void> {
  return transact(async (sql) => {
    await writeSetting(sql, 'crashReports', isOn);
    if (!isOn) await writeSetting(sql, 'errorLog', null);
  });
}
