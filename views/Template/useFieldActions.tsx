// Adding, editing and deleting a field, each with the warning it calls for.
import type { FieldEdit } from '@/catalog/template/fieldForm';
import { rulesOf } from '@/catalog/fields';
import { holdsFiles } from '@/catalog/fields/traits';
import { UNTITLED } from '@/catalog/item/items';
import { ROLE_RULES, rolesFor } from '@/catalog/template/roles';
import { checkFieldCount } from '@/catalog/template/templates';
import type { FieldDef, Template } from '@/catalog/types';
import { FieldFormScreen } from '@/components/FieldFormScreen';
import { choose, confirmLoss, present, withProgress } from '@/components/overlay';
import { useTemplateWrites } from '@/hooks/useTemplateWrites';
import type { Affected } from '@/services/templateChanges';
import { counted } from '@/utils/words';

export interface FieldActions {
  add(): Promise<void>;
  edit(field: FieldDef): Promise<void>;
  remove(field: FieldDef): Promise<void>;
  reorder(fields: FieldDef[]): Promise<void>;
}

const LOSSES = {
  options: 'will lose an option that you removed',
  range: 'will move to the nearest step of the new range',
  decimals: 'will be rounded to fewer decimals',
};
const NOTE = 'This applies to every item in the collection.';

const isAny = ({ items, drafts }: Affected) => items + drafts > 0;

function inWords({ items, drafts }: Affected): string {
  return [items && counted(items, 'item'), drafts && counted(drafts, 'draft')]
    .filter(Boolean)
    .join(' and ');
}

/** Resolves with null for no successor, and with nothing if the question was dismissed. */
async function askForNextTitle(others: FieldDef[]): Promise<FieldDef | null | undefined> {
  const candidates = others.filter(({ type }) => rolesFor(type).includes('title'));
  if (!candidates.length) return null;
  return choose<FieldDef | null>('Which field becomes the title?', [
    ...candidates.map((value) => ({
      label: value.name,
      help: value.role
        ? `It stops being the ${ROLE_RULES[value.role].label.toLowerCase()}.`
        : undefined,
      icon: rulesOf(value).icon,
      value,
    })),
    { label: 'No title', help: `Items show as “${UNTITLED}”.`, icon: 'remove', value: null },
  ]);
}

export function useFieldActions({ collection, fields }: Template): FieldActions {
  const writes = useTemplateWrites();
  const fieldsBut = (field: FieldDef) => fields.filter(({ id }) => id !== field.id);

  async function applyEdit(field: FieldDef, edit: FieldEdit): Promise<boolean> {
    const { settings } = rulesOf(field);
    const losses = await writes.countLosses(field, edit);
    if (settings && isAny(losses)) {
      const message = `${inWords(losses)} ${LOSSES[settings]}. This cannot be undone.`;
      if (!(await confirmLoss(`Change “${field.name}”?`, message, 'Change anyway'))) return false;
    }
    await withProgress('Updating items', (job) => writes.edit(field, edit, job));
    return true;
  }

  return {
    async add() {
      checkFieldCount(fields.length + 1);
      const submit = ({ spec }: FieldEdit) => writes.add(collection.id, spec).then(() => true);
      await present((close) => (
        <FieldFormScreen
          title="New field"
          action="Add"
          note={NOTE}
          others={fields}
          onSubmit={submit}
          onClose={close}
        />
      ));
    },

    async edit(field) {
      const isTypeLocked = isAny(await writes.countUsage(field));
      await present((close) => (
        <FieldFormScreen
          title="Edit field"
          action="Save"
          note={NOTE}
          before={field}
          others={fieldsBut(field)}
          isTypeLocked={isTypeLocked}
          onSubmit={(edit) => applyEdit(field, edit)}
          onClose={close}
        />
      ));
    },

    async remove(field) {
      const successor = field.role === 'title' ? await askForNextTitle(fieldsBut(field)) : null;
      if (successor === undefined) return;
      const usage = await writes.countUsage(field);
      const files = holdsFiles(field) ? ' and their files' : '';
      const message = isAny(usage)
        ? `It holds values in ${inWords(usage)}. Those values${files} will be deleted. This cannot be undone.`
        : 'No item has a value in this field.';
      if (await confirmLoss(`Delete “${field.name}”?`, message, 'Delete field')) {
        await withProgress('Deleting', (job) => writes.remove(field, job, successor?.id));
      }
    },

    reorder: (ordered) =>
      writes.reorder(
        collection.id,
        ordered.map(({ id }) => id),
      ),
  };
}
