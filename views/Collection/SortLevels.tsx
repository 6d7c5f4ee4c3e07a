// The upper part of the sort sheet: a tab for each level, and the direction of the one that is open.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { directionWords, type SortLevel } from '@/catalog/order/sorting';
import type { Direction } from '@/catalog/types';
import { Column, Icon, IconButton, InBar, Row, Text, Touchable } from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';

export const ARROWS = { asc: 'arrow-up', desc: 'arrow-down' } as const;
const DIRECTIONS = ['asc', 'desc'] as const;
const TAB = { row: true, gap: 2, paddingHorizontal: SPACE.tight } as const;

const styles = StyleSheet.create({
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});

interface TabProps {
  at: number;
  isOpen: boolean;
  isSmall: boolean;
  onOpen(at: number): void;
}

const Underline = (): ReactNode => <Column style={styles.underline} backgroundColor="text" />;

// The parts take plain values, so that a choice redraws only those that it changes.
const LevelTab = memo(function LevelTab({
  at,
  name,
  direction,
  words,
  isOpen,
  isSmall,
  onOpen,
}: TabProps & { name: string; direction: Direction; words: string }): ReactNode {
  return (
    <Touchable
      {...TAB}
      aria-label={`Level ${at + 1}: ${name}, ${words}`}
      aria-expanded={isOpen}
      flexShrink={isOpen ? 0 : 1}
      maxWidth="50%"
      onPress={() => onOpen(at)}
    >
      <Text small={isSmall} bold={isOpen} quiet={!isOpen} numberOfLines={1} flexShrink={1}>
        {name}
      </Text>
      <Icon name={ARROWS[direction]} size={14} color={isOpen ? 'text' : 'quiet'} />
      {isOpen && <Underline />}
    </Touchable>
  );
});

const ThenByTab = memo(function ThenByTab({ at, isOpen, isSmall, onOpen }: TabProps): ReactNode {
  return (
    <Touchable {...TAB} aria-label="Then by" aria-expanded={isOpen} onPress={() => onOpen(at)}>
      <Icon name="add" size={16} color="link" />
      <Text small={isSmall} color="link">
        Then by
      </Text>
      {isOpen && <Underline />}
    </Touchable>
  );
});

interface LevelTabsProps {
  levels: SortLevel[];
  /** One past the last while a level is being added. */
  openAt: number;
  onOpen(at: number): void;
  onRemove(at: number): void;
}

export function LevelTabs({ levels, openAt, onOpen, onRemove }: LevelTabsProps): ReactNode {
  const open = levels[openAt];
  const isSmall = levels.length > 1;
  return (
    <Row gap={0} borderBottomWidth={1} borderColor="line">
      {levels.map((level, at) => (
        <LevelTab
          key={at}
          at={at}
          name={level.name}
          direction={level.direction}
          words={directionWords(level)}
          isOpen={at === openAt}
          isSmall={isSmall}
          onOpen={onOpen}
        />
      ))}
      {levels.length < LIMITS.sortLevels && (
        <ThenByTab at={levels.length} isOpen={!open} isSmall={isSmall} onOpen={onOpen} />
      )}
      {open && openAt > 0 && (
        <IconButton
          label={`Stop sorting by ${open.name}`}
          icon="close"
          size={20}
          marginLeft="auto"
          onPress={() => onRemove(openAt)}
        />
      )}
    </Row>
  );
}

interface DirectionOptionProps {
  direction: Direction;
  /** Absent without a level. */
  words: string | undefined;
  isChosen: boolean;
  onChange(direction: Direction): void;
}

const DirectionOption = memo(function DirectionOption({
  direction,
  words,
  isChosen,
  onChange,
}: DirectionOptionProps): ReactNode {
  const label = direction === 'asc' ? 'Ascending' : 'Descending';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={words}
      aria-checked={isChosen}
      disabled={words === undefined}
      tone={isChosen ? 'confirm' : 'clear'}
      row
      centered
      flex={1}
      gap={SPACE.tight}
      paddingHorizontal={SPACE.hair}
      borderRadius={RADIUS.control}
      onPress={() => onChange(direction)}
    >
      <Icon name={ARROWS[direction]} size={16} />
      <Column flexShrink={1}>
        <InBar>
          <Text small bold>
            {label}
          </Text>
          {words && (
            <Text small quiet numberOfLines={1}>
              {words}
            </Text>
          )}
        </InBar>
      </Column>
    </Touchable>
  );
});

/** Without a level it only holds its place. */
export function DirectionChoice({
  level,
  onChange,
}: {
  level: SortLevel | undefined;
  onChange(direction: Direction): void;
}): ReactNode {
  return (
    <Row
      role="radiogroup"
      aria-label="Direction"
      alignItems="stretch"
      gap={0}
      padding={2}
      borderRadius={RADIUS.control + 2}
      backgroundColor="input"
    >
      {DIRECTIONS.map((direction) => (
        <DirectionOption
          key={direction}
          direction={direction}
          words={level && directionWords({ ...level, direction })}
          isChosen={direction === level?.direction}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}
