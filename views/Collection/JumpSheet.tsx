import { range } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';

import { Sheet } from '@/components/overlay';
import { Chip, Column, Row, Text } from '@/components/themed';
import { thousands } from '@/utils/words';

import { MOST_CHIPS, countedLabel, withLabelContaining } from './groupChips';
import type { Section } from './lines';
import { SearchBox } from './SearchBox';

/** More than there are letters. */
const WORTH_A_SEARCH = 30;
/** After the frame that draws the rows, or the sheet's leaving would hold them up. */
const afterDrawing = (then: () => void) => requestAnimationFrame(() => setTimeout(then, 16));
/** The list gets ready once the sheet has slid in, while its groups are being read. */
const OPENING_MS = 300;

export const labelOf = ({ label }: Section): string => label ?? 'Top';

/** Evenly spread, with the first and the last. */
function spread<T>(all: T[], most: number): T[] {
  if (all.length <= most) return all;
  return range(most).map((at) => all[Math.round((at * (all.length - 1)) / (most - 1))]!);
}

export interface Jumps {
  /** A jump is about to be chosen. */
  onPrepare(): void;
  onJump(position: number): Promise<unknown>;
}

interface JumpSheetProps extends Jumps {
  sections: Section[];
  current: Section;
  onClose(): void;
}

export function JumpSheet({
  sections,
  current,
  onPrepare,
  onJump,
  onClose,
}: JumpSheetProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(onPrepare, OPENING_MS);
    return () => clearTimeout(timer);
  }, [onPrepare]);
  const [search, setSearch] = useState('');
  const isLong = sections.length > WORTH_A_SEARCH;
  const found = withLabelContaining(
    search,
    sections.filter(({ isEmpties }) => !isLong || !isEmpties),
  );
  const shown = spread(found, MOST_CHIPS);
  const stop = (section: Section) => (
    <Chip
      key={section.start}
      testID="jump-stop"
      label={countedLabel(labelOf(section), section.count)}
      tone={section === current ? 'confirm' : 'neutral'}
      onPress={() => void onJump(section.start).then(() => afterDrawing(onClose))}
    />
  );
  // In a long list the empties would be below the fold.
  const header = isLong && (
    <Row>
      <Column flex={1}>
        <SearchBox label="Find" search={search} onChange={setSearch} />
      </Column>
      <Row maxWidth="45%">{sections.filter(({ isEmpties }) => isEmpties).map(stop)}</Row>
    </Row>
  );
  return (
    <Sheet title="Jump to" closeLabel="Close" isLow={!isLong} header={header} onClose={onClose}>
      {shown.length < found.length && (
        <Text small quiet>
          {`${shown.length} of ${thousands(found.length)} groups. Type a name for any other.`}
        </Text>
      )}
      {!found.length && <Text quiet>No group has that name.</Text>}
      <Row wrap>{shown.map(stop)}</Row>
    </Sheet>
  );
}
