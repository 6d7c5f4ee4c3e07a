// Gathers what one transaction changes in a collection's indexes, and writes it in few passes.
import { partition } from 'es-toolkit';

import type { SortKey } from '@/catalog/fields/rules';
import { outdatedByRoles, sourcesAround, type IndexSource } from '@/catalog/index/entries';
import type { KeyChanges } from '@/catalog/index/keyList';
import type { FieldDef, ItemRecord } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';
import type { Job } from '@/utils/job';

import type { Sql } from '../connection';
import { readSeqs, visitRecords } from '../items';
import { IN_LIST } from '../records';
import { followChanges, forgetChanged } from './cache';
import { phraseId } from './tables';
import { writePages } from './writePages';

/** Each flush may touch every page, so they are few. This bounds what waits in memory. */
const MOST_WAITING = 1_500_000;

interface Target {
  name: string;
  before?: IndexSource;
  after: IndexSource;
  changes: KeyChanges;
  /** Null removes the row's phrase. */
  phrases: [seq: number, text: string | null][];
}

const NOTHING = { keys: [] as SortKey[], phrase: null };

/** Looking through so few keys is quicker than making a set of them. */
const FEW_KEYS = 16;

function noteKeys(changes: KeyChanges, keys: SortKey[], except: SortKey[], change: number): void {
  const many = except.length > FEW_KEYS && new Set(except);
  for (let at = 0; at < keys.length; at++) {
    const key = keys[at]!;
    if (except.length && (many ? many.has(key) : except.includes(key))) continue;
    const rows = changes.get(key);
    if (rows) rows.push(change);
    else changes.set(key, [change]);
  }
}

export class IndexWriter {
  private targets: Target[];
  /** To be made anew from all the items, once those are written. */
  private readonly outdated: Target[];
  private readonly dropped: string[];
  private ids: Record<string, number> | undefined;
  private waiting = 0;

  constructor(
    private readonly sql: Sql,
    private readonly collectionId: string,
    fields: { before: FieldDef[]; after: FieldDef[] },
    private readonly job: Job,
  ) {
    const { before, after } = sourcesAround(fields.before, fields.after, deviceLocale());
    const targets = after.map((source): Target => ({
      name: source.name,
      before: before.find(({ name }) => name === source.name),
      after: source,
      changes: new Map(),
      phrases: [],
    }));
    const outdated = outdatedByRoles(fields.before, fields.after);
    [this.outdated, this.targets] = partition(targets, ({ name }) => outdated.includes(name));
    this.dropped = before
      .map(({ name }) => name)
      .filter((name) => !this.targets.some((kept) => kept.name === name));
  }

  /** Either side is absent where the item is not in this collection. */
  note(seq: number, before: ItemRecord | undefined, after: ItemRecord | undefined): void {
    const { targets } = this;
    for (let at = 0; at < targets.length; at++) {
      const target = targets[at]!;
      const old = before && target.before?.valueIn(before);
      const fresh = after && target.after.valueIn(after);
      if (old === fresh && (old === undefined || target.before === target.after)) continue;
      const lost = old === undefined ? NOTHING : target.before!.entriesOf(old as never);
      const gained = fresh === undefined ? NOTHING : target.after.entriesOf(fresh as never);
      if (lost !== NOTHING) noteKeys(target.changes, lost.keys, gained.keys, -seq);
      if (gained !== NOTHING) noteKeys(target.changes, gained.keys, lost.keys, seq);
      if (lost.phrase !== gained.phrase) target.phrases.push([seq, gained.phrase]);
      this.waiting += lost.keys.length + gained.keys.length;
    }
  }

  /** Called ahead, it can share a trip with other reads. */
  async readIds(): Promise<Record<string, number>> {
    return (this.ids ??= await this.sql.json<Record<string, number>>(
      'SELECT json_group_object(name, id) FROM indexes WHERE collectionId = ?',
      [this.collectionId],
    ));
  }

  private async indexIds(): Promise<Record<string, number>> {
    const ids = await this.readIds();
    const missing = this.targets.map(({ name }) => name).filter((name) => !ids[name]);
    if (!missing.length) return ids;
    await this.sql.run(
      'INSERT INTO indexes (collectionId, name) SELECT ?, value FROM json_each(?)',
      [this.collectionId, JSON.stringify(missing)],
    );
    this.ids = undefined;
    return this.readIds();
  }

  /** Call after each few hundred items. */
  async keepUp(): Promise<void> {
    const changed = this.targets.filter(({ phrases }) => phrases.length);
    if (changed.length) {
      const ids = await this.indexIds();
      const rows = changed.flatMap(({ name, phrases }) =>
        phrases.splice(0).map(([seq, text]) => [ids[name], seq, text]),
      );
      const id = phraseId('value ->> 0', 'value ->> 1');
      const run = (source: string, some: unknown[]) =>
        some.length && this.sql.run(source, [JSON.stringify(some)]);
      await run(
        `DELETE FROM phrases WHERE id IN (SELECT ${id} FROM json_each(?))`,
        rows.filter((row) => !row[2]),
      );
      await run(
        `INSERT OR REPLACE INTO phrases SELECT ${id}, value ->> 2 FROM json_each(?)`,
        rows.filter((row) => row[2]),
      );
    }
    if (this.waiting > MOST_WAITING) await this.flush();
  }

  private async flush(): Promise<void> {
    const changed = this.targets.filter(({ changes }) => changes.size);
    if (!changed.length) return;
    const ids = await this.indexIds();
    followChanges(this.collectionId, new Map(changed.map(({ name, changes }) => [name, changes])));
    await writePages(
      this.sql,
      new Map(changed.map(({ name, changes }) => [ids[name]!, changes])),
      this.job,
    );
    for (const { changes } of changed) changes.clear();
    this.waiting = 0;
  }

  private async refill(): Promise<void> {
    [this.targets, this.ids] = [this.outdated, undefined];
    const seqs = await readSeqs(this.sql, this.collectionId);
    await visitRecords(this.sql, seqs, this.job, (records) => {
      for (const record of records) this.note(record.seq, undefined, record);
    });
    await this.flush();
  }

  /** Call it once the items are written. */
  async finish(): Promise<void> {
    await this.keepUp();
    await this.flush();
    forgetChanged(this.collectionId, this.dropped);
    if (this.dropped.length) {
      await this.sql.run(`DELETE FROM indexes WHERE collectionId = ? AND name ${IN_LIST}`, [
        this.collectionId,
        JSON.stringify(this.dropped),
      ]);
    }
    if (this.outdated.length) await this.refill();
  }
}
