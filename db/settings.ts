import type { Attempts } from '@/catalog/lock/pinRules';

import { noteChanged } from './changedSubjects';
import type { Sql } from './connection';

export interface PinRecord {
  pinHash: string;
  pinSalt: string;
}

export interface LoggedError {
  at: string;
  message: string;
}

/** What damage took, in the collector's words. */
export interface Loss {
  at: string;
  lost: string[] | 'everything';
}

interface Settings {
  indexVersion: number | string;
  pin: PinRecord;
  pinAttempts: Attempts;
  crashReports: boolean;
  errorLog: LoggedError[];
  lastBackupAt: string;
  /** Items added, changed or deleted since the last backup that is known to be kept. */
  changesSinceBackup: number;
  /** Until it is dismissed. */
  loss: Loss;
  /** Damaged databases, and the media whose records were lost. */
  setAsideFiles: string[];
  /** The version of the cleaning that every stored video has had. */
  videoCleaning: number;
  [reduxState: `persist:${string}`]: string;
}

export type SettingName = keyof Settings;

export function readSetting<N extends SettingName>(sql: Sql, name: N): Promise<Settings[N] | null> {
  return sql.json('SELECT value FROM settings WHERE name = ?', [name]);
}

export function writeSetting<N extends SettingName>(
  sql: Sql,
  name: N,
  value: Settings[N] | null,
): Promise<void> {
  noteChanged('settings');
  return value === null
    ? sql.run('DELETE FROM settings WHERE name = ?', [name])
    : sql.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
}
