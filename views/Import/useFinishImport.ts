// Asks what is still open, imports, and ends in the collection with Undo on offer.
import { nextQuestion } from '@/catalog/spreadsheet/questions';
import { choose as chooseFrom, tell, withProgress } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { useUndoOffer } from '@/components/useUndoOffer';
import { useStoreImport } from '@/hooks/useImport';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import type { Imported } from '@/services/importing/storeImport';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';

const MOST_PICTURES_NAMED = 10;

function summaryOf({ added, updated }: Imported): string {
  if (!updated) return `Imported ${counted(added, 'item')}`;
  return `Updated ${counted(updated, 'item')}${added ? `, and added ${counted(added, 'item')}` : ''}`;
}

export function useFinishImport({ file, choices, choose }: PartProps): Submission<[name: string]> {
  const navigation = useAppNavigation();
  const storeImport = useStoreImport();
  const offerUndo = useUndoOffer();

  /** Resolves with nothing if the collector leaves a question unanswered. */
  async function answered() {
    let settled = choices;
    for (;;) {
      const question = nextQuestion((await file.preview(settled)).parts, settled);
      if (!question) break;
      const entries = question.answers.map(({ label, change }) => ({ label, value: { change } }));
      const answer = await chooseFrom(question.title, entries);
      if (!answer) return undefined;
      settled = { ...settled, ...answer.change(settled) };
    }
    if (settled !== choices) choose(settled);
    return settled;
  }

  return useSubmit(async (name: string) => {
    const settled = await answered();
    if (!settled) return;
    const imported = await withProgress(
      'Importing',
      async (job) => storeImport(await file.preview(settled, { signal: job.signal }), name, job),
      { cancellable: true },
    );
    const { collectionId, unreadable, undo } = imported;
    if (unreadable.length) {
      await tell(
        `${counted(unreadable.length, 'picture was', 'pictures were')} left out`,
        unreadable.slice(0, MOST_PICTURES_NAMED).join('\n'),
      );
    }
    navigation.reset({
      index: 1,
      routes: [{ name: 'Collections' }, { name: 'Collection', params: { collectionId } }],
    });
    offerUndo(summaryOf(imported), undo);
  });
}
