// The app's own Excel files carry their fields, so that they come back as they left. A spreadsheet
// app drops this part when it saves, and the file is then read like any other.
import { attempt, omit, uniqBy } from 'es-toolkit';
import { encode } from 'html-entities';

import { LIMITS } from '@/constants/limits';
import type { Job } from '@/utils/job';

import { readField } from '../../backup/shapes';
import { KINDS } from '../../collection/kinds';
import { clippedName, nameKey } from '../../template/naming';
import { fieldSpec, type FieldSpec } from '../../template/templates';
import type { CollectionKind, FieldDef, Template } from '../../types';
import { unescaped, walk, type Parts } from './xml';

const PATH = 'catalog/template.xml';

export interface OwnTemplate {
  name: string;
  kind: CollectionKind;
  fields: FieldSpec[];
}

const specOf = (field: FieldDef): FieldSpec => omit(field, ['id', 'collectionId', 'order']);

/** By path. */
export function ownTemplateParts(
  { collection }: Template,
  fields: FieldDef[],
): Record<string, string> {
  const own: OwnTemplate = {
    name: collection.name,
    kind: collection.kind,
    fields: fields.map(specOf),
  };
  const json = JSON.stringify(own).replace(
    /_x|[\ufffe\uffff]/g,
    (text) => `\\u${text.charCodeAt(0).toString(16).padStart(4, '0')}${text.slice(1)}`,
  );
  return { [PATH]: `<template>${encode(json, { level: 'xml' })}</template>` };
}

/** Nothing where the part is missing or not as this app writes it. */
export async function readOwnTemplate(parts: Parts, job: Job): Promise<OwnTemplate | undefined> {
  let json = '';
  await walk(parts.get(PATH), { close: (_, text) => void (json = unescaped(text)) }, job);
  const [, raw] = attempt(() => JSON.parse(json) as Partial<OwnTemplate> | null);
  const { name, kind, fields } = raw ?? {};
  if (typeof name !== 'string' || !kind || !KINDS.includes(kind) || !Array.isArray(fields))
    return undefined;
  const specs = fields.flatMap((spec) => {
    const field = readField({ ...spec, id: '', collectionId: '', order: 0 });
    if (!field || field.options.length > LIMITS.options) return [];
    return specOf({
      ...fieldSpec(field.name, field.type),
      ...field,
      name: clippedName(field.name),
    });
  });
  const isWhole = uniqBy(specs, (spec) => nameKey(spec.name)).length === fields.length;
  return isWhole && specs.length <= LIMITS.fields ? { name, kind, fields: specs } : undefined;
}
