import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';

import { Column, Icon, IconButton, Row, TextField } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';

const ICON_ROOM = 38;

interface SearchBoxProps {
  label: string;
  search: string;
  onChange(search: string): void;
  onFocus?(): void;
  onBlur?(): void;
  /** Stands at its right. */
  beside?: ReactNode;
}

/**
 * The input keeps its own text, since a phone reorders fast typing that comes back through a store.
 * It is only started afresh for a search that was not typed into it.
 */
export function SearchBox({
  label,
  search,
  onChange,
  onFocus,
  onBlur,
  beside,
}: SearchBoxProps): ReactNode {
  const input = useRef<TextInputInstance>(null);
  const typed = useRef(search);
  const [given, setGiven] = useState({ text: search, turn: 0 });
  useLayoutEffect(() => {
    if (search === typed.current) return;
    typed.current = search;
    setGiven(({ turn }) => ({ text: search, turn: turn + 1 }));
  }, [search]);

  // The matches come first.
  const hasText = useAfterFrame(search !== '');

  function report(text: string): void {
    typed.current = text;
    onChange(text);
  }

  return (
    <Row gap={SPACE.hair}>
      <Column flex={1} justifyContent="center">
        <TextField
          key={given.turn}
          ref={input}
          label={label}
          placeholder={label}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          defaultValue={given.text}
          paddingLeft={ICON_ROOM}
          paddingRight={hasText ? TOUCH : SPACE.tight}
          onChangeText={report}
          onFocus={onFocus}
          onBlur={onBlur}
        />
        <Column position="absolute" left={SPACE.gap} pointerEvents="none">
          <Icon name="search" size={18} color="quiet" />
        </Column>
        {hasText && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="quiet"
            position="absolute"
            right={0}
            onPress={() => {
              input.current?.clear();
              report('');
            }}
          />
        )}
      </Column>
      {beside}
    </Row>
  );
}
