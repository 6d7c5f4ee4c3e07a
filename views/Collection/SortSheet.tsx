// Low, so that the list shows each choice as it is made.
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import {
  chosenLevels,
  recentSortsOf,
  sortName,
  sortedBy,
  withDirection,
  withFieldAt,
  withoutLevel,
} from '@/catalog/order/sortChoices';
import {
  directionWords,
  sortablesOf,
  type SortLevel,
  type Sortable,
} from '@/catalog/order/sorting';
import type { Direction, Template } from '@/catalog/types';
import type { SortChoice } from '@/catalog/order/views';
import { Sheet } from '@/components/overlay';
import { Chip, ChipLine, Column, Row, SwitchRow } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useChooseView, useView } from '@/hooks/useView';

import { DirectionChoice, LevelTabs } from './SortLevels';

/** A choice redraws two of these, however many fields there are. */
const FieldChoice = memo(function FieldChoice({
  sortable,
  selected,
  onPick,
}: {
  sortable: Sortable;
  selected: boolean;
  onPick(sortable: Sortable): void;
}): ReactNode {
  return (
    <Chip
      role="radio"
      label={sortable.name}
      icon={sortable.icon}
      selected={selected}
      onPress={() => !selected && onPick(sortable)}
    />
  );
});

const RecentSorts = memo(function RecentSorts({
  sorts,
  onPick,
}: {
  sorts: SortLevel[][];
  onPick(sort: SortChoice[]): void;
}): ReactNode {
  return (
    <ChipLine>
      {sorts.map((sort) => (
        <Chip
          key={sortName(sort)}
          label={sortName(sort)}
          aria-label={`Recent sort: ${sortName(sort)}, ${directionWords(sort[0]!)}`}
          icon="time"
          tone="action"
          onPress={() => onPick(sort)}
        />
      ))}
    </ChipLine>
  );
});

const Switches = memo(function Switches({
  collectionId,
  isGrouped,
  ignoresArticles,
}: {
  collectionId: string;
  isGrouped: boolean;
  ignoresArticles: boolean;
}): ReactNode {
  const chooseView = useChooseView(collectionId);
  return (
    <Column>
      <SwitchRow
        label="Group under headings"
        help="Items without a value come last either way."
        isOn={isGrouped}
        onChange={(isOn) => chooseView({ isGrouped: isOn })}
      />
      <SwitchRow
        label="Ignore The, A and An"
        help="The Joker sorts under J."
        isOn={ignoresArticles}
        onChange={(isOn) => chooseView({ ignoresArticles: isOn })}
      />
    </Column>
  );
});

interface SortSheetProps {
  template: Template;
  onClose(): void;
}

function SortChoices({ template, onClose }: SortSheetProps): ReactNode {
  const { collection, fields } = template;
  const view = useView(collection.id);
  const chooseView = useChooseView(collection.id);
  // What was only tried in the sheet does not count as a recent sort.
  const [opened] = useState(view);
  const recentSorts = useMemo(() => recentSortsOf(opened, fields), [opened, fields]);
  const sortables = useMemo(() => sortablesOf(fields), [fields]);
  const levels = chosenLevels(fields, view.sort);
  const [openAt, setOpenAt] = useState(0);
  const level = levels[openAt];
  /** A direction that is chosen before the level's field holds for that field. */
  const early = useRef<{ direction?: Direction } | null>({});

  const apply = useCallback(
    (sort: SortChoice[]) => chooseView(sortedBy(sort, opened, fields)),
    [chooseView, opened, fields],
  );
  const pickRecent = useCallback(
    (sort: SortChoice[]) => {
      apply(sort);
      onClose();
    },
    [apply, onClose],
  );

  const latest = useRef({ levels, openAt });
  useLayoutEffect(() => void (latest.current = { levels, openAt }));
  const pick = useCallback(
    (sortable: Sortable) => {
      const sort = withFieldAt(latest.current.levels, latest.current.openAt, sortable, fields);
      const direction = early.current?.direction;
      early.current = null;
      apply(direction ? withDirection(sort, sortable.id, direction) : sort);
      setOpenAt(sort.findIndex(({ id }) => id === sortable.id));
    },
    [apply, fields],
  );

  function open(at: number): void {
    early.current = {};
    setOpenAt(at);
  }

  return (
    <>
      {recentSorts.length > 0 && <RecentSorts sorts={recentSorts} onPick={pickRecent} />}
      <Column gap={SPACE.gap}>
        <LevelTabs
          levels={levels}
          openAt={openAt}
          onOpen={open}
          onRemove={(at) => {
            apply(withoutLevel(levels, at));
            open(at - 1);
          }}
        />
        <DirectionChoice
          level={level}
          onChange={(direction) => {
            early.current &&= { direction };
            apply(withDirection(levels, level!.id, direction));
          }}
        />
        <Row wrap role="radiogroup" aria-label="Field">
          {sortables
            .filter(({ id }) => openAt === 0 || id !== levels[0].id)
            .map((sortable) => (
              <FieldChoice
                key={sortable.id}
                sortable={sortable}
                selected={sortable.id === level?.id}
                onPick={pick}
              />
            ))}
        </Row>
      </Column>
      <Switches
        collectionId={collection.id}
        isGrouped={view.isGrouped}
        ignoresArticles={view.ignoresArticles}
      />
    </>
  );
}

export function SortSheet(props: SortSheetProps): ReactNode {
  return (
    <Sheet title="Sort" isLow onClose={props.onClose}>
      <SortChoices {...props} />
    </Sheet>
  );
}
