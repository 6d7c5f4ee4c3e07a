import { rulesOf } from '@/catalog/fields';
import { holdsFiles } from '@/catalog/fields/traits';
import { fieldsHolding } from '@/catalog/item/items';
import { fieldSpec, type FieldSpec } from '@/catalog/template/templates';
import type { Template } from '@/catalog/types';
import { Refusal } from '@/utils/errors';
import { counted } from '@/utils/words';

import { askForDetail } from '../askForDetail';
import { choose, present, runOrTell, type MenuEntry } from '../overlay';
import { Run, type RunPlan } from './Run';

async function askForField({ fields }: Template, count: number): Promise<FieldSpec | undefined> {
  const photos = fieldsHolding('photo', fields);
  const entries: MenuEntry<FieldSpec | 'new'>[] = [
    ...(photos.length ? photos : [fieldSpec('Photos', 'photos')]).map((value) => ({
      label: photos.length > 1 ? `Take photos for ${value.name}` : 'Take photos',
      help: 'Shoot, then Next',
      icon: 'camera' as const,
      value,
    })),
    ...fields
      .filter((field) => !holdsFiles(field))
      .map((value) => ({ label: value.name, icon: rulesOf(value).icon, value })),
    { label: 'Add a detail', icon: 'add', value: 'new' },
  ];
  const picked = await choose(`Go through ${counted(count, 'item')}`, entries);
  if (picked !== 'new') return picked;
  const spec = await askForDetail(
    fields,
    'The whole collection gets this field with its first value.',
  );
  if (spec && holdsFiles(spec) && rulesOf(spec).mediaKind !== 'photo')
    throw new Refusal('Videos, sketches and recordings are added in an item’s editor.');
  return spec;
}

/** Takes the items one after another, in the order given, with the camera or with one field. */
export function goThrough({ template, seqs }: Omit<RunPlan, 'spec'>): void {
  runOrTell('Could not go through the items', async () => {
    const spec = await askForField(template, seqs.length);
    if (!spec) return;
    await present((close) => <Run template={template} seqs={seqs} spec={spec} onOver={close} />);
  });
}
