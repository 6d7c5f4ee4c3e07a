// What can be done to a selection, or to one item, each with its question, progress and Undo.
import { isDateField } from '@/catalog/fields/traits';
import type { Collection, Template } from '@/catalog/types';
import { confirmLoss, present, runOrTell } from '@/components/overlay';
import { withProgressIfLong } from '@/components/overlay/withProgressIfLong';
import { useAppNavigation } from '@/components/Screen';
import { useUndoOffer } from '@/components/useUndoOffer';
import type { Routes } from '@/constants/routes';
import { useRefresh } from '@/hooks/queryClient';
import { deleteItems } from '@/hooks/useBulkWrites';
import type { Undo } from '@/services/undo';
import { counted } from '@/utils/words';

import { MoveSheet, type MoveDone } from './MoveSheet';
import { SetFieldSheet } from './SetFieldSheet';

export interface Target {
  template: Template;
  seqs: number[];
  /** Names a single item. */
  title?: string;
  /** Called once the change is stored, before the screens show it. */
  onDone?(outcome: { hasLeft: boolean }): void;
}

interface MoveTarget extends Target {
  /** Skips the picker. */
  to?: Collection;
  /** Opens a single item's editor, if that is asked for. By default it is pushed. */
  open?(route: Routes['ItemEditor']): void;
}

export interface ItemActions {
  setField(target: Target): void;
  move(target: MoveTarget): void;
  remove(target: Target): void;
}

const chosenIn = ({ template, seqs }: Target) => ({ collectionId: template.collection.id, seqs });
const nameOf = ({ title, seqs }: Target) => (title ? `“${title}”` : counted(seqs.length, 'item'));

/** In Sold that may be the price it fetched rather than the one that was paid. */
function editorAtPrice({ template: { fields }, item }: MoveDone): Routes['ItemEditor'] {
  const wanted = fields.filter((field) => field.isMoney || isDateField(field));
  const field = wanted.find(({ id }) => item.values[id] === undefined) ?? wanted[0];
  return { collectionId: item.collectionId, itemId: item.id, fieldId: field?.id };
}

/** Call it from a screen. */
export function useItemActions(): ItemActions {
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const offerUndo = useUndoOffer();

  async function finish(target: Target, message: string, undo: Undo, hasLeft: boolean) {
    target.onDone?.({ hasLeft });
    await refresh();
    offerUndo(message, undo);
  }

  // A sheet can be dismissed while its write is under way, so its answer cannot carry the outcome.
  const setField = (target: Target) =>
    void present((close) => (
      <SetFieldSheet
        template={target.template}
        chosen={chosenIn(target)}
        onClose={close}
        onDone={({ message, undo }) => {
          close();
          return finish(target, message, undo, false);
        }}
      />
    ));

  const pushEditor = (route: Routes['ItemEditor']) => navigation.push('ItemEditor', route);
  const move = ({ to, open = pushEditor, ...target }: MoveTarget) =>
    void present((close) => (
      <MoveSheet
        chosen={chosenIn(target)}
        what={nameOf(target)}
        suggested={to && { to: { collectionId: to.id }, name: to.name }}
        onClose={close}
        onDone={async (done) => {
          close();
          await finish(target, done.message, done.undo, !done.isCopy);
          if (done.opensItem) open(editorAtPrice(done));
        }}
      />
    ));

  async function remove(target: Target): Promise<void> {
    const what = nameOf(target);
    const warning = 'Photos and recordings go too. You can undo this for a few seconds.';
    const action = target.title ? 'Delete item' : `Delete ${what}`;
    if (!(await confirmLoss(`Delete ${what}?`, warning, action))) return;
    const undo = await withProgressIfLong('Deleting', (job) => deleteItems(chosenIn(target), job));
    await finish(target, `Deleted ${what}`, undo, true);
  }

  return {
    setField,
    move,
    remove: (target) => runOrTell('Could not delete', () => remove(target)),
  };
}
