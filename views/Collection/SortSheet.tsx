// Low, so that the list shows each choice as it is made.
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';

import { hasOptions } from '@/catalog/fields/traits';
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
import type { Direction, FieldDef, Template } from '@/catalog/types';
import type { SortChoice } from '@/catalog/order/views';
import { Sheet, runOrTell } from '@/components/overlay';
import { Chip, ChipLine, Column, Row, SwitchRow } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useTemplate } from '@/hooks/useCatalog';
import { useObservable } from '@/hooks/useObservable';
import { useSortAlphabetically } from '@/hooks/useSearching';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useChooseView, useView, useViewChoice } from '@/hooks/useView';
import { observable, type Observable } from '@/utils/observable';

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

function RecentSorts({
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
}

function Switches({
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
}

interface SortSheetProps {
  template: Template;
  onClose(): void;
}

interface OpenLevelProps {
  template: Template;
  /** The level whose tab is open. */
  openLevel: Observable<number>;
}

/** The fields as they are now, since the sheet can change one. */
function useFields(template: Template): FieldDef[] {
  return (useTemplate(template.collection.id).data ?? template).fields;
}

/** Beside the title, where it can come and go without moving the fields under a finger. */
function OptionOrder({ template, openLevel }: OpenLevelProps): ReactNode {
  const sort = useViewChoice(template.collection.id, 'sort');
  const field = chosenLevels(useFields(template), sort)[useObservable(openLevel)]?.field;
  return field && hasOptions(field) && <OptionOrderChoice field={field} />;
}

function OptionOrderChoice({ field }: { field: FieldDef }): ReactNode {
  const sortAlphabetically = useSortAlphabetically();
  return (
    <Row role="radiogroup" aria-label={`Order of ${field.name}`} gap={2} flexShrink={1}>
      {[true, false].map((isOn) => (
        <Chip
          key={String(isOn)}
          role="radio"
          label={isOn ? 'A to Z' : 'Own order'}
          aria-checked={isOn === field.sortsAlphabetically}
          tone={isOn === field.sortsAlphabetically ? 'confirm' : 'neutral'}
          flexShrink={1}
          paddingHorizontal={SPACE.gap}
          onPress={() =>
            runOrTell('Could not change the order', () => sortAlphabetically(field, isOn))
          }
        />
      ))}
    </Row>
  );
}

function SortChoices({ template, openLevel, onClose }: SortSheetProps & OpenLevelProps): ReactNode {
  const { collection } = template;
  const fields = useFields(template);
  const view = useView(collection.id);
  const chooseView = useChooseView(collection.id);
  // What was only tried in the sheet does not count as a recent sort.
  const [opened] = useState(view);
  const recentSorts = useMemo(() => recentSortsOf(opened, fields), [opened, fields]);
  const sortables = useMemo(() => sortablesOf(fields, collection.kind), [fields, collection.kind]);
  const levels = chosenLevels(fields, view.sort);
  const openAt = useObservable(openLevel);
  const level = levels[openAt];
  /** A direction that is chosen before the level's field holds for that field. */
  const early = useRef<{ direction?: Direction } | null>({});

  const apply = (sort: SortChoice[]) => chooseView(sortedBy(sort, opened, fields));
  const pickRecent = useStableCallback((sort: SortChoice[]) => {
    apply(sort);
    onClose();
  });
  const pick = useStableCallback((sortable: Sortable) => {
    const sort = withFieldAt(levels, openAt, sortable, fields);
    const direction = early.current?.direction;
    early.current = null;
    apply(direction ? withDirection(sort, sortable.id, direction) : sort);
    openLevel.set(sort.findIndex(({ id }) => id === sortable.id));
  });
  const turn = useStableCallback((direction: Direction) => {
    if (early.current) early.current = { direction };
    if (level) apply(withDirection(levels, level.id, direction));
  });
  const open = useStableCallback((at: number) => {
    early.current = {};
    openLevel.set(at);
  });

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
        <DirectionChoice level={level} onChange={turn} />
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

export function SortSheet({ template, onClose }: SortSheetProps): ReactNode {
  const [openLevel] = useState(() => observable(0));
  return (
    <Sheet
      title="Sort"
      isLow
      besideTitle={<OptionOrder template={template} openLevel={openLevel} />}
      onClose={onClose}
    >
      <SortChoices template={template} openLevel={openLevel} onClose={onClose} />
    </Sheet>
  );
}
