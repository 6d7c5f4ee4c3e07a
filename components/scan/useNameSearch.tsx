// For a code that no figure has yet: find the figure by its name, to look at it or to give it the code.
import { barcodeKey } from '@/catalog/finding/likeness';
import { titleOf } from '@/catalog/item/items';
import { freeName } from '@/catalog/template/naming';
import { fieldWithRole } from '@/catalog/template/roles';
import { BARCODE } from '@/catalog/template/templates';
import type { FieldDef, Template } from '@/catalog/types';
import { newId } from '@/device/privacy/crypto';
import { useBulkWrites } from '@/hooks/useBulkWrites';
import type { Figure } from '@/services/shopping/figures';

import { confirmLoss, present, runOrTell } from '../overlay';
import { NameSearchSheet } from './NameSearchSheet';
import type { ScanActions } from './scanActions';

const pickFigure = (title: string) =>
  present<Figure>((close) => <NameSearchSheet title={title} onClose={close} />);

function barcodeFieldOf({ collection, fields }: Template): FieldDef {
  const taken = fields.map(({ name }) => name);
  return (
    fieldWithRole('barcode', fields) ?? {
      ...BARCODE,
      name: freeName(BARCODE.name, taken),
      id: newId(),
      collectionId: collection.id,
      order: fields.length,
    }
  );
}

export function useNameSearch(
  code: string,
  actions: ScanActions,
): { searchByName(): void; giveCode(): void } {
  const writes = useBulkWrites();

  async function searchByName(): Promise<void> {
    const figure = await pickFigure('Search by name');
    if (figure) actions.open(figure.item);
  }

  async function giveCode(): Promise<void> {
    const figure = await pickFigure(`Which figure has ${code}?`);
    if (!figure) return;
    const { template, item } = figure;
    const [field, title] = [barcodeFieldOf(template), titleOf(item.values, template)];
    const held = item.values[field.id] as string | undefined;
    const isOther = held !== undefined && barcodeKey(held) !== barcodeKey(code);
    if (
      isOther &&
      !(await confirmLoss('Replace its barcode?', `“${title}” has ${held}.`, 'Replace'))
    )
      return;
    const undo = await writes.setField({
      collectionId: item.collectionId,
      seqs: [item.seq],
      field,
      setting: { kind: 'set', value: code },
    });
    actions.offerUndo(`“${title}” now has this code`, undo);
  }

  return {
    searchByName: () => runOrTell('Could not search', searchByName),
    giveCode: () => runOrTell('Could not save the code', giveCode),
  };
}
