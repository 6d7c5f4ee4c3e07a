// The way out: asks what is still open, imports, and ends in the collection with Undo on offer.
import { openQuestions, withChoice } from '@/catalog/spreadsheet/columns';
import { choose as chooseFrom, tell, withProgress } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { useUndoOffer } from '@/components/useUndoOffer';
import { useStoreImport } from '@/hooks/useImport';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import type { OpenImport } from '@/services/importing/openImport';
import type { Imported } from '@/services/importing/storeImport';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';
import { questionText } from './Questions';

const MOST_PICTURES_NAMED = 10;

function summaryOf({ added, updated }: Imported): string {
  if (!updated) return `Imported ${counted(added, 'item')}`;
  return `Updated ${counted(updated, 'item')}${added ? `, and added ${counted(added, 'item')}` : ''}`;
}

export function useFinishImport(
  file: OpenImport,
  { choices, choose }: PartProps,
): Submission<[name: string]> {
  const navigation = useAppNavigation();
  const storeImport = useStoreImport();
  const offerUndo = useUndoOffer();

  /** Resolves with nothing if the collector leaves a question unanswered. */
  async function answered() {
    let { columns } = choices;
    for (const [plan, question] of openQuestions((await file.preview(choices)).main.columns)) {
      const answer = await chooseFrom(
        questionText(plan, question),
        question.answers.map(({ label, style }) => ({ label, value: style })),
      );
      if (!answer) return undefined;
      columns = withChoice(columns, plan.column, { answer });
    }
    if (columns === choices.columns) return choices;
    choose({ columns });
    return { ...choices, columns };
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
