// Rows that may be items already.
import type { ReactNode } from 'react';

import { nearQuestion } from '@/catalog/spreadsheet/questions';
import { RadioChips } from '@/components/RadioChips';

import { describeFigure } from './describeFigure';
import type { PartProps } from './parts';
import { Question } from './Questions';
import { RowList, inRowOrder } from './RowList';

export function NearMatches(props: PartProps): ReactNode {
  const { preview, choices, choose } = props;
  const question = nearQuestion(preview.parts, choices);
  if (!question) return null;
  const near = preview.parts.flatMap(({ near: own, fields }) =>
    own.map((one) => ({ ...one, fields })),
  );
  return (
    <Question question={question} {...props}>
      <RowList
        entries={inRowOrder(near)}
        lineOf={({ row, values, item, fields, elsewhere }) => [
          row,
          describeFigure(values, fields),
          elsewhere
            ? `In ${elsewhere.collection.name}: ${describeFigure(item, elsewhere.fields)}`
            : `You have ${describeFigure(item, fields)}`,
        ]}
        below={({ row }) =>
          near.length > 1 && (
            <RadioChips
              label={`Row ${row}`}
              options={[true, false]}
              nameOf={(isSame) => (isSame ? 'Same' : 'New')}
              selected={choices.isSame[row]}
              onChange={(isSame) => choose({ isSame: { ...choices.isSame, [row]: isSame } })}
            />
          )
        }
      />
    </Question>
  );
}
