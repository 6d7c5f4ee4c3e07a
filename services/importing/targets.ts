// The collections that an import's rows go into, read once and kept until they change.
import { isEqual } from 'es-toolkit';

import { KIND_LABELS, kindProposedFor } from '@/catalog/collection/kinds';
import type { Target } from '@/catalog/spreadsheet/plan';
import type { OwnTemplate } from '@/catalog/spreadsheet/workbook/ownTemplate';
import { clippedName, freeName, nameError, sameName } from '@/catalog/template/naming';
import type { CollectionKind, FieldDef, Template } from '@/catalog/types';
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

function usableName(text: string): string {
  const name = clippedName(cleanText(text.replace(/\s+/g, ' '))).trim();
  return nameError(name) ? 'Imported' : name;
}

/** For a new collection whose rows all have one status. */
export function withKind(target: Target, kind: CollectionKind | undefined): Target {
  if (!kind || !target.isNew) return target;
  const { collection, fields } = target.template;
  return {
    ...target,
    template: { collection: { ...collection, kind }, fields },
    isKindKnown: true,
  };
}

export class Targets {
  private templates: Template[] = [];
  private readonly stored = new Map<string, Target>();
  /** What a new collection starts as. */
  private readonly start: Target;

  /** Without a collection, every target is a new one. */
  constructor(
    fileName: string,
    private readonly collectionId: string | undefined,
    own: OwnTemplate | undefined,
  ) {
    const stem = own?.name ?? fileName.replace(/\.[a-z]{3,4}$/i, '');
    const template = newTemplate(usableName(stem), own?.fields ?? []);
    this.start = withKind({ template, items: [], isNew: true }, own?.kind);
  }

  /** Forgets the collections that have changed. Every change to its items dates one. */
  async refresh(): Promise<void> {
    this.templates = await loadTemplates();
    for (const [id, { template }] of this.stored) {
      if (!this.templates.some((now) => isEqual(now, template))) this.stored.delete(id);
    }
  }

  /** Whether none of the parts' collections has changed since it was read. */
  areCurrent(parts: { target: Target }[]): boolean {
    return parts.every(
      ({ target }) => target.isNew || this.stored.get(target.template.collection.id) === target,
    );
  }

  /** A sheet called Wishlist or Sold names the new collection. */
  async main(sheetName: string, job: Job): Promise<Target> {
    if (this.collectionId) return this.existing(this.collectionId, job);
    if (kindProposedFor(sheetName) !== 'owned') return this.blank(sheetName);
    const { collection, fields } = this.start.template;
    const name = freeName(collection.name, this.names());
    return { ...this.start, template: { collection: { ...collection, name }, fields } };
  }

  /**
   * For the rows of another kind. Beside a stored collection they join the first of their kind, or a
   * new one with the same fields.
   */
  async beside(main: Target, kind: CollectionKind, job: Job): Promise<Target> {
    const found = this.templates.find(({ collection }) => collection.kind === kind);
    if (found && !main.isNew) return this.existing(found.collection.id, job);
    const [label, { name }] = [KIND_LABELS[kind], main.template.collection];
    const isTaken = [name, ...this.names()].some((taken) => sameName(taken, label));
    return withKind(this.blank(isTaken ? `${label} (${name})` : label, main.template.fields), kind);
  }

  async ofKinds(kinds: CollectionKind[], job: Job): Promise<Target[]> {
    const targets: Target[] = [];
    for (const { collection } of this.templates)
      if (kinds.includes(collection.kind)) targets.push(await this.existing(collection.id, job));
    return targets;
  }

  private names(): string[] {
    return this.templates.map(({ collection }) => collection.name);
  }

  private async existing(id: string, job: Job): Promise<Target> {
    const target = this.stored.get(id) ?? (await storedTarget(id, job));
    this.stored.set(id, target);
    return target;
  }

  private blank(name: string, fields: FieldDef[] = []): Target {
    const template = newTemplate(freeName(usableName(name), this.names()), fields);
    return { template, items: [], isNew: true };
  }
}
