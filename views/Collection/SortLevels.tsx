// The upper part of the sort sheet: a tab for each level, and the direction of the one that is open.
import type { ReactNode } from 'react';

import { directionWords, type SortLevel } from '@/catalog/order/sorting';
import type { Direction } from '@/catalog/types';
import {
  Column,
  Icon,
  IconButton,
  InBar,
  Row,
  Text,
  Touchable,
  type TouchableProps,
} from '@/components/themed';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';

export const ARROWS = { asc: 'arrow-up', desc: 'arrow-down' } as const;
const DIRECTIONS = [
  ['asc', 'Ascending'],
  ['desc', 'Descending'],
] as const;

function Tab({ isOpen, children, ...rest }: TouchableProps & { isOpen: boolean }): ReactNode {
  return (
    <Touchable aria-expanded={isOpen} row gap={2} paddingHorizontal={SPACE.tight} {...rest}>
      {children}
      {isOpen && (
        <Column
          position="absolute"
          left={0}
          right={0}
          bottom={0}
          height={3}
          backgroundColor="text"
        />
      )}
    </Touchable>
  );
}

interface LevelTabsProps {
  levels: SortLevel[];
  /** One past the last while a level is being added. */
  openAt: number;
  onOpen(at: number): void;
  onRemove(at: number): void;
}

export function LevelTabs({ levels, openAt, onOpen, onRemove }: LevelTabsProps): ReactNode {
  const open = levels[openAt];
  return (
    <Row gap={0} borderBottomWidth={1} borderColor="line">
      {levels.map((level, at) => (
        <Tab
          key={at}
          aria-label={`Level ${at + 1}: ${level.name}, ${directionWords(level)}`}
          isOpen={at === openAt}
          flexShrink={at === openAt ? 0 : 1}
          maxWidth="50%"
          onPress={() => onOpen(at)}
        >
          <Text
            small={levels.length > 1}
            bold={at === openAt}
            quiet={at !== openAt}
            numberOfLines={1}
            flexShrink={1}
          >
            {level.name}
          </Text>
          <Icon name={ARROWS[level.direction]} size={14} color={at === openAt ? 'text' : 'quiet'} />
        </Tab>
      ))}
      {levels.length < LIMITS.sortLevels && (
        <Tab aria-label="Then by" isOpen={!open} onPress={() => onOpen(levels.length)}>
          <Icon name="add" size={16} color="link" />
          <Text small={levels.length > 1} color="link">
            Then by
          </Text>
        </Tab>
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
      {DIRECTIONS.map(([direction, label]) => {
        const isChosen = direction === level?.direction;
        const words = level && directionWords({ ...level, direction });
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-label={label}
            accessibilityHint={words}
            aria-checked={isChosen}
            disabled={!level}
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
      })}
    </Row>
  );
}
