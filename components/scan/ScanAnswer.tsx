import type { ReactNode } from 'react';

import { figureCards, uncodedWords, unknownCodeWords } from '@/catalog/shopping/scanAnswer';
import { SPACE } from '@/constants/theme';
import { useBarcodeFindings } from '@/hooks/useShopping';
import { counted } from '@/utils/words';

import { Spinner } from '../Loaded';
import { Problem } from '../Problem';
import { Button, Card, Column, Row, Text } from '../themed';
import { AddButtons } from './AddButtons';
import { FigureCard } from './FigureCard';
import type { ScanActions } from './scanActions';
import { useNameSearch } from './useNameSearch';

/** A case of mystery boxes shares one code. */
const MOST_CARDS = 24;

export function ScanAnswer({ code, actions }: { code: string; actions: ScanActions }): ReactNode {
  const { data, error } = useBarcodeFindings(code);
  const { searchByName, giveCode } = useNameSearch(code, actions);
  if (!data) return error ? <Problem error={error} /> : <Spinner label="Looking" />;

  const { figures, ownedWithoutCode, templates } = data;
  const cards = figureCards(figures);
  const mayBeUncoded = ownedWithoutCode > 0 && !cards.some(({ kind }) => kind === 'owned');
  const byName = (
    <Row wrap>
      <Button grow small label="Search by name" onPress={searchByName} />
      <Button grow small label="Give the code to a figure" onPress={giveCode} />
    </Row>
  );

  if (!cards.length) {
    const [verdict, reason] = unknownCodeWords(code, ownedWithoutCode);
    return (
      <Card>
        <Column>
          <Text bold large>
            {verdict}
          </Text>
          <Text small quiet>{`${code}\n${reason}`}</Text>
        </Column>
        <Column gap={SPACE.tight}>
          {byName}
          <AddButtons templates={templates} start={{ barcode: code }} actions={actions} />
        </Column>
      </Card>
    );
  }
  return (
    <>
      {cards.length > 1 && <Text>{`${counted(cards.length, 'figure')} share this code.`}</Text>}
      {cards.slice(0, MOST_CARDS).map((card) => (
        <FigureCard
          key={card.entries[0]!.item.id}
          card={card}
          code={code}
          templates={templates}
          actions={actions}
        />
      ))}
      {cards.length > MOST_CARDS && (
        <Text
          small
          quiet
        >{`The first ${MOST_CARDS} are shown. Search by name for the others.`}</Text>
      )}
      {mayBeUncoded && (
        <Text small quiet>
          {uncodedWords(ownedWithoutCode)}
        </Text>
      )}
      {(mayBeUncoded || cards.length > MOST_CARDS) && byName}
      <AddButtons
        label="Add another with this code"
        templates={templates}
        start={{ barcode: code }}
        actions={actions}
      />
    </>
  );
}
