// What can be done to a selection, or to one item, each with its question, progress and Undo.
import { isDateField } from '@/catalog/fields/traits';
import type { DealKind } from '@/catalog/shopping/deals';
import { fieldWithRole } from '@/catalog/template/roles';
import type { Template, Values } from '@/catalog/types';
import type { Routes } from '@/constants/routes';
import { useBulkWrites } from '@/hooks/useBulkWrites';
import type { Moved } from '@/services/bulk/moving';
import { counted, thousands } from '@/utils/words';

import { confirmLoss, present, runOrTell } from '../overlay';
import { withProgressIfLong } from '../overlay/withProgressIfLong';
import { useAppNavigation } from '../Screen';
import { useUndoOffer } from '../useUndoOffer';
import { DealSheet } from './DealSheet';
import { MoveSheet } from './MoveSheet';

export interface Target {
  template: Template;
  seqs: number[];
  /** Names a single item. */
  title?: string;
  /** How many of them the search and filters keep out of sight. */
  hiddenCount?: number;
  /** Called once the change is stored, before the screens show it. */
  onDone?(outcome: { hasLeft: boolean }): void;
}

export interface FigureTarget extends Pick<Target, 'template' | 'onDone'> {
  item: { seq: number; values: Values };
}

export interface ItemActions {
  move(target: Target): void;
  remove(target: Target): void;
  /** Moves a wish to an owned collection. */
  buy(target: FigureTarget): void;
  sell(target: FigureTarget): void;
}

const chosenIn = ({ template, seqs }: Target) => ({ collectionId: template.collection.id, seqs });
const nameOf = ({ title, seqs }: Target) => (title ? `“${title}”` : counted(seqs.length, 'item'));

/** Empty while all of them are in sight. */
export function describeHidden({ seqs, hiddenCount }: Target): string {
  if (!hiddenCount) return '';
  const subject =
    seqs.length === 1
      ? 'It is'
      : `${thousands(hiddenCount)} of them ${hiddenCount === 1 ? 'is' : 'are'}`;
  return `${subject} hidden by the search or filters.`;
}

/** Among the sold, that is the price it fetched rather than the one that was paid. */
function editorAtPrice({ template: { collection, fields }, item }: Moved): Routes['ItemEditor'] {
  const wanted = fields.filter((field) => field.isMoney || isDateField(field));
  const soldFor = collection.kind === 'sold' ? fieldWithRole('soldFor', fields) : undefined;
  const field = soldFor ?? wanted.find(({ id }) => item.values[id] === undefined) ?? wanted[0];
  return { collectionId: item.collectionId, itemId: item.id, fieldId: field?.id };
}

/** Call it from a screen. */
export function useItemActions(): ItemActions {
  const navigation = useAppNavigation();
  const writes = useBulkWrites();
  const offerUndo = useUndoOffer();

  // A sheet can be dismissed while its write is under way, so its answer cannot carry the outcome.
  const move = (target: Target) =>
    void present((close) => (
      <MoveSheet
        chosen={chosenIn(target)}
        what={nameOf(target)}
        note={describeHidden(target)}
        onClose={close}
        onStored={(outcome) => {
          close();
          target.onDone?.(outcome);
        }}
        onDone={(done) => {
          offerUndo(done.message, done.undo);
          if (done.opensItem) navigation.push('ItemEditor', editorAtPrice(done));
        }}
      />
    ));

  const askForDeal = (kind: DealKind, { template, item, onDone }: FigureTarget) =>
    void present((close) => (
      <DealSheet
        kind={kind}
        source={template}
        item={item}
        onClose={close}
        onStored={(outcome) => {
          close();
          onDone?.(outcome);
        }}
        onDone={offerUndo}
      />
    ));

  async function remove(target: Target): Promise<void> {
    const what = nameOf(target);
    const warning = `${describeHidden(target)} Photos and recordings go too. You can undo this for a few seconds.`;
    const action = target.title ? 'Delete item' : `Delete ${what}`;
    if (!(await confirmLoss(`Delete ${what}?`, warning.trim(), action))) return;
    const undo = await withProgressIfLong('Deleting', (job) =>
      writes.remove(chosenIn(target), job, () => target.onDone?.({ hasLeft: true })),
    );
    offerUndo(`Deleted ${what}`, undo);
  }

  return {
    move,
    remove: (target) => runOrTell('Could not delete', () => remove(target)),
    buy: (target) => askForDeal('purchase', target),
    sell: (target) => askForDeal('sale', target),
  };
}
