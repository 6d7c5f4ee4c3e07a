// Every option of a long list, with a search box that also adds a new one.
import { useState, type ReactNode } from 'react';

import { fold } from '@/catalog/finding/folding';
import { sameName } from '@/catalog/template/naming';
import { thousands } from '@/utils/words';

import { Sheet, runOrTell } from '../overlay';
import { Button, Row, Text, TextField } from '../themed';
import { OptionChip } from './OptionChip';
import type { InputProps } from './types';

const MOST_SHOWN = 60;

export function OptionsSheet({
  field,
  value,
  onChange,
  onAddOption,
  onClose,
}: InputProps<'choices'> & { onClose(): void }): ReactNode {
  const [selected, setSelected] = useState(value);
  const [typed, setTyped] = useState('');
  const wanted = typed.trim();
  const found = field.options.filter((option) => fold(option).includes(fold(wanted)));
  const shown = found.filter((option, at) => at < MOST_SHOWN || value.includes(option));
  const isNew = wanted !== '' && !field.options.some((option) => sameName(option, wanted));

  function select(next: string[]): void {
    setSelected(next);
    onChange(next);
    if (field.chooseOne) onClose();
  }
  const add = () =>
    runOrTell('Could not add the option', () => {
      onAddOption?.(wanted);
      onClose();
    });

  return (
    <Sheet
      title={field.name}
      onClose={onClose}
      header={
        <TextField
          label={`Search ${field.name}`}
          placeholder={onAddOption ? 'Search, or type a new option' : 'Search'}
          autoCorrect={false}
          onChangeText={setTyped}
        />
      }
    >
      <Row wrap role="group" aria-label={field.name}>
        {shown.map((option) => (
          <OptionChip
            key={option}
            field={field}
            option={option}
            value={selected}
            onChange={select}
          />
        ))}
      </Row>
      {found.length > shown.length && (
        <Text
          small
          quiet
        >{`Type to find the other ${thousands(found.length - shown.length)}.`}</Text>
      )}
      {!found.length && <Text quiet>No option matches.</Text>}
      {isNew && onAddOption && (
        <Button label={`Add “${wanted}”`} icon="add" tone="confirm" onPress={add} />
      )}
    </Sheet>
  );
}
