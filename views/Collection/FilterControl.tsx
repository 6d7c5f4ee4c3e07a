// The control for each kind of filter.
import { useState, type ComponentType, type ReactNode } from 'react';

import { isDate } from '@/catalog/calendar';
import { rulesOf } from '@/catalog/fields';
import type { FilterKind } from '@/catalog/fields/rules';
import type { Filter } from '@/catalog/filters';
import { editableNumber, readNumber } from '@/catalog/numbers';
import type { FieldDef } from '@/catalog/types';
import { CalendarField } from '@/components/CalendarField';
import { CheckChips } from '@/components/CheckChips';
import { Chip, Column, ErrorText, Row, Text, TextField } from '@/components/themed';
import { deviceLocale } from '@/device/locale';
import { SIGNED_KEYPAD } from '@/device/textInput';

interface ControlProps<K extends FilterKind> {
  field: FieldDef;
  filter: Extract<Filter, { kind: K }> | undefined;
  onChange(filter: Filter | null): void;
}

const ENDS = ['from', 'to'] as const;

function backwardsError<T>(from: T | undefined, to: T | undefined): string | undefined {
  return from !== undefined && to !== undefined && from! > to!
    ? 'The range ends before it starts.'
    : undefined;
}

function TextControl({ field, filter, onChange }: ControlProps<'text'>): ReactNode {
  return (
    <TextField
      label={`${field.name} contains`}
      placeholder="Contains"
      autoCapitalize="none"
      autoCorrect={false}
      defaultValue={filter?.text}
      onChangeText={(text) => onChange({ kind: 'text', text })}
    />
  );
}

function ChoicesControl({ field, filter, onChange }: ControlProps<'choices'>): ReactNode {
  return (
    <CheckChips
      label={field.name}
      options={field.options}
      selected={filter?.options ?? []}
      onChange={(options) => onChange({ kind: 'choices', options })}
    />
  );
}

function CheckboxControl({ field, filter, onChange }: ControlProps<'checkbox'>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={field.name}>
      <Chip role="radio" label="Either" selected={!filter} onPress={() => onChange(null)} />
      {[true, false].map((ticked) => (
        <Chip
          key={String(ticked)}
          role="radio"
          label={ticked ? 'Ticked' : 'Not ticked'}
          selected={filter?.ticked === ticked}
          onPress={() => onChange({ kind: 'checkbox', ticked })}
        />
      ))}
    </Row>
  );
}

function NumberRangeControl({ field, filter, onChange }: ControlProps<'numberRange'>): ReactNode {
  const locale = deviceLocale();
  const show = (end: number | undefined) =>
    end === undefined ? '' : editableNumber(end, 0, locale);
  const [typed, setTyped] = useState({ from: show(filter?.from), to: show(filter?.to) });
  const read = (text: string) => readNumber(text, locale)?.value;
  const isUnreadable = (text: string) => /[^\s-]/.test(text) && read(text) === undefined;
  return (
    <>
      <Row>
        {ENDS.map((end) => (
          <TextField
            key={end}
            grow
            label={`${field.name} ${end}`}
            placeholder={end === 'from' ? 'From' : 'To'}
            keyboardType={SIGNED_KEYPAD}
            value={typed[end]}
            invalid={isUnreadable(typed[end])}
            onChangeText={(text) => {
              const next = { ...typed, [end]: text };
              setTyped(next);
              onChange({ kind: 'numberRange', from: read(next.from), to: read(next.to) });
            }}
          />
        ))}
      </Row>
      <ErrorText>
        {Object.values(typed).some(isUnreadable)
          ? 'Enter a number, like 20.'
          : backwardsError(filter?.from, filter?.to)}
      </ErrorText>
    </>
  );
}

function DateRangeControl({ field, filter, onChange }: ControlProps<'dateRange'>): ReactNode {
  const [typed, setTyped] = useState({ from: filter?.from ?? '', to: filter?.to ?? '' });
  const read = (text: string) => (isDate(text) ? text : undefined);
  return (
    <>
      {ENDS.map((end) => (
        <Row key={end}>
          <Text small minWidth={40}>
            {end === 'from' ? 'From' : 'To'}
          </Text>
          <Column flex={1}>
            <CalendarField
              mode="date"
              label={`${field.name} ${end}`}
              value={typed[end]}
              onChange={(text) => {
                const next = { ...typed, [end]: text };
                setTyped(next);
                onChange({ kind: 'dateRange', from: read(next.from), to: read(next.to) });
              }}
            />
          </Column>
        </Row>
      ))}
      <ErrorText>{backwardsError(filter?.from, filter?.to)}</ErrorText>
    </>
  );
}

const CONTROLS: { [K in FilterKind]: ComponentType<ControlProps<K>> } = {
  text: TextControl,
  choices: ChoicesControl,
  checkbox: CheckboxControl,
  numberRange: NumberRangeControl,
  dateRange: DateRangeControl,
};

export function FilterControl({
  field,
  filter,
  onChange,
}: Omit<ControlProps<FilterKind>, 'filter'> & { filter: Filter | undefined }): ReactNode {
  const kind = rulesOf(field).filter;
  if (!kind) return null;
  const Control = CONTROLS[kind] as ComponentType<ControlProps<FilterKind>>;
  return (
    <Control
      field={field}
      filter={filter?.kind === kind ? filter : undefined}
      onChange={onChange}
    />
  );
}
