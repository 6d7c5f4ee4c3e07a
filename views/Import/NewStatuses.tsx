// Rows whose figure is in another collection.
import type { ReactNode } from 'react';

import { copiesOf } from '@/catalog/shopping/deals';
import { moveQuestion } from '@/catalog/spreadsheet/questions';
import { counted, dotted, thousands } from '@/utils/words';

import { describeFigure } from './describeFigure';
import type { PartProps } from './parts';
import { Question } from './Questions';
import { RowList, inRowOrder } from './RowList';

export function NewStatuses(props: PartProps): ReactNode {
  const { parts } = props.preview;
  const question = moveQuestion(parts, props.choices);
  if (!question) return null;
  const changes = parts.flatMap(({ statusChanges: own, target }) =>
    own ? own.changes.map((change) => ({ ...change, from: own.from, to: target.template })) : [],
  );
  return (
    <Question question={question} {...props}>
      <RowList
        entries={inRowOrder(changes)}
        lineOf={({ row, values, copies, from, to }) => {
          const all = copiesOf(values, from.fields);
          const way = `${from.collection.name} → ${to.collection.name}`;
          const share = copies < all && `${thousands(copies)} of ${counted(all, 'copy', 'copies')}`;
          return [row, describeFigure(values, from.fields), dotted(way, share)];
        }}
      />
    </Question>
  );
}
