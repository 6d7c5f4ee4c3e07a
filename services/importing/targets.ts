// The collections that an import's rows go into, read once and kept until they change.
import { isEqual } from 'es-toolkit';

import { KIND_LABELS } from '@/catalog/collection/kinds';
import type { Target } from '@/catalog/spreadsheet/plan';
import { clippedName, freeName, sameName } from '@/catalog/template/naming';
import type { CollectionKind, Template } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readSeqs, visitRecords } from '@/db/items';
import { readTemplate } from '@/db/templates';
import type { Job } from '@/utils/job';
import { cleanText } from '@/utils/words';

import { loadTemplates, newTemplate } from '../collections';

function storedTarget(collectionId: string, { signal }: Job): Promise<Target> {
  return withSql(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    const items: Target['items'] = [];
    await visitRecords(sql, await readSeqs(sql, collectionId), { signal }, (records) => {
      items.push(...records.map(({ seq, values }) => ({ seq, values })));
    });
    return { template, items, isNew: false };
  });
}

export class Targets {
  private templates: Template[] = [];
  private readonly stored = new Map<string, Target>();
  private readonly stem: string;

  /** Without a collection, every target is a new one. */
  constructor(
    fileName: string,
    private readonly collectionId: string | undefined,
  ) {
    const stem = cleanText(fileName.replace(/\.[a-z]{3,4}$/i, '').replace(/\s+/g, ' '));
    this.stem = clippedName(stem).trim() || 'Imported';
  }

  /** Resolves with whether anything has changed. Every change to its items dates a collection. */
  async refresh(): Promise<boolean> {
    const templates = await loadTemplates();
    if (isEqual(templates, this.templates)) return false;
    this.templates = templates;
    this.stored.clear();
    return true;
  }

  async main(job: Job): Promise<Target> {
    return this.collectionId ? this.existing(this.collectionId, job) : this.blank(this.stem);
  }

  /** The other kinds of an import into a collection join the first collection of their kind. */
  async ofKind(kind: CollectionKind | undefined, isMain: boolean, job: Job): Promise<Target> {
    if (!kind || (isMain && this.collectionId)) return this.main(job);
    if (isMain) return this.blank(this.stem, kind);
    const found = this.templates.find(({ collection }) => collection.kind === kind);
    if (found && this.collectionId) return this.existing(found.collection.id, job);
    const label = KIND_LABELS[kind];
    const isTaken = [this.stem, ...this.names()].some((name) => sameName(name, label));
    return this.blank(isTaken ? clippedName(`${label} (${this.stem})`) : label, kind);
  }

  private names(): string[] {
    return this.templates.map(({ collection }) => collection.name);
  }

  private async existing(id: string, job: Job): Promise<Target> {
    const target = this.stored.get(id) ?? (await storedTarget(id, job));
    this.stored.set(id, target);
    return target;
  }

  private blank(name: string, kind?: CollectionKind): Target {
    const { collection } = newTemplate(freeName(name, this.names()), []);
    const template = { collection: { ...collection, kind: kind ?? collection.kind }, fields: [] };
    return { template, items: [], isNew: true };
  }
}
