import { isFirstShelf } from '@/catalog/collection/handful';
import { KINDS, KIND_HELP, KIND_LABELS } from '@/catalog/collection/kinds';
import { freeName } from '@/catalog/template/naming';
import {
  NameDialog,
  choose,
  confirmLoss,
  present,
  showMenu,
  withProgress,
} from '@/components/overlay';
import { useCollectionWrites } from '@/hooks/useCatalog';
import type { CollectionOverview } from '@/services/collections';
import { counted } from '@/utils/words';

import { NewCollectionDialog } from './CreateDialog';

/** Returns what opens the menu of one of them. */
export function useCollectionMenu(all: CollectionOverview[]): (one: CollectionOverview) => void {
  const writes = useCollectionWrites();

  const rename = ({ id, name }: CollectionOverview) =>
    present((close) => (
      <NameDialog
        title="Rename collection"
        label="Collection name"
        action="Rename"
        initial={name}
        onSubmit={(typed) => writes.rename(id, typed)}
        onClose={close}
      />
    ));

  const duplicate = ({ id, name }: CollectionOverview) =>
    present((close) => (
      <NewCollectionDialog
        title="Duplicate template"
        initial={freeName(
          name,
          all.map((other) => other.name),
        )}
        onSubmit={(typed, kind) => writes.duplicateTemplate(id, typed, kind)}
        onClose={close}
      />
    ));

  async function changeKind({ id, name, kind: current }: CollectionOverview): Promise<void> {
    const kind = await choose(
      `What “${name}” holds`,
      KINDS.map((value) => ({
        label: KIND_LABELS[value],
        help: KIND_HELP[value],
        selected: value === current,
        value,
      })),
    );
    if (kind && kind !== current) await writes.changeKind(id, kind);
  }

  async function remove({ id, name, itemCount, draftCount }: CollectionOverview): Promise<void> {
    const contents = [
      itemCount && counted(itemCount, 'item'),
      draftCount && counted(draftCount, 'draft'),
    ]
      .filter(Boolean)
      .join(' and ');
    const message = contents
      ? `This deletes its ${contents}, with every photo and recording. It cannot be undone.`
      : 'It is empty, so only its template is lost.';
    if (await confirmLoss(`Delete “${name}”?`, message, 'Delete collection')) {
      await withProgress('Deleting', (job) => writes.remove(id, job));
    }
  }

  return (one) =>
    showMenu(one.name, [
      { label: 'Rename', icon: 'pencil', value: () => rename(one) },
      !isFirstShelf(all) && {
        label: 'Change kind',
        help: `${KIND_LABELS[one.kind]} now`,
        icon: 'swap-horizontal',
        value: () => changeKind(one),
      },
      {
        label: 'Duplicate template',
        help: 'A new, empty collection with the same fields',
        icon: 'copy',
        value: () => duplicate(one),
      },
      { label: 'Delete', icon: 'trash', destructive: true, value: () => remove(one) },
    ]);
}
