import { holdingsOf, valueAfter, type Holdings, type Setting } from '@/catalog/bulk/setting';
import { withValue } from '@/catalog/item/items';
import { checkFieldName } from '@/catalog/template/naming';
import { withFields } from '@/catalog/template/templates';
import type { FieldDef, Template } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readValues } from '@/db/items';
import { readTemplate } from '@/db/templates';
import type { Job } from '@/utils/job';

import { changing, writeUndoably, type Undo } from '../writing';
import { readChosen, type Chosen } from './chosen';

export function loadHoldings(chosen: Chosen, field: FieldDef): Promise<Holdings> {
  return withSql(async (sql) =>
    holdingsOf(await readValues(sql, field, await readChosen(sql, chosen))),
  );
}

/** Adds the field if it is new, or else the new options that the setting uses. */
function templateFor(before: Template, field: FieldDef, setting: Setting): Template {
  const stored = before.fields.find(({ id }) => id === field.id);
  if (!stored) {
    checkFieldName(field.name, before.fields);
    return withFields(before.collection, [...before.fields, field]);
  }
  const used = setting.kind === 'set' ? setting.value : setting.options;
  const added = field.options.filter(
    (option) =>
      !stored.options.includes(option) && (used as string[] | undefined)?.includes(option),
  );
  const grown = { ...stored, options: [...stored.options, ...added] };
  return { ...before, fields: before.fields.map((other) => (other === stored ? grown : other)) };
}

/** A draft keeps what was typed into it: only saved values change. */
export function setField(
  chosen: Chosen,
  field: FieldDef,
  setting: Setting,
  job: Job = {},
): Promise<Undo> {
  return writeUndoably(async (sql) => {
    const template = await readTemplate(sql, chosen.collectionId);
    return {
      cause: 'setField',
      templates: [{ before: template, after: templateFor(template, field, setting) }],
      items: changing(sql, await readChosen(sql, chosen), job, (before) => {
        const held = before.values[field.id];
        const value = valueAfter(held, field, setting);
        if (value === held) return null;
        return { before, after: { ...before, values: withValue(before.values, field, value) } };
      }),
    };
  }, job);
}
