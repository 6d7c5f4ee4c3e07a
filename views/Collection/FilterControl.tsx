// The control for each kind of filter.
import { useState, type ComponentType, type ReactNode } from 'react';

import { isDate } from '@/catalog/values/calendar';
import { rulesOf } from '@/catalog/fields';
import { colorOfOption } from '@/catalog/fields/choices';
import type { FilterKind } from '@/catalog/fields/rules';
import type { Filter } from '@/catalog/finding/filters';
import type { FieldDef } from '@/catalog/types';
import { editableNumber, readNumber } from '@/catalog/values/numbers';
import { CalendarField } from '@/components/CalendarField';
import { CheckChips } from '@/components/CheckChips';
import { RadioChips } from '@/components/RadioChips';
import { Column, ErrorText, Row, Text, TextField } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { SIGNED_KEYPAD } from '@/device/input/textInput';

import type { ControlProps } from './filterProps';
import { TextFilter } from './TextFilter';

const ENDS = ['from', 'to'] as const;

function backwardsError<T>(from: T | undefined, to: T | undefined): string | undefined {
  return from !== undefined && to !== undefined && from! > to!
    ? 'The range ends before it starts.'
    : undefined;
}

function ChoicesControl({ field, filter, onChange }: ControlProps<'choices'>): ReactNode {
  return (
    <CheckChips
      label={field.name}
      options={field.options}
      colorOf={(option) => colorOfOption(option, field)}
      selected={filter?.options ?? []}
      onChange={(options) => onChange({ kind: 'choices', options })}
    />
  );
}

function CheckboxControl({ field, filter, onChange }: ControlProps<'checkbox'>): ReactNode {
  return (
    <RadioChips
      label={field.name}
      options={[null, true, false]}
      nameOf={(ticked) => (ticked === null ? 'Either' : ticked ? 'Ticked' : 'Not ticked')}
      selected={filter?.ticked ?? null}
      onChange={(ticked) => onChange(ticked === null ? null : { kind: 'checkbox', ticked })}
    />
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
  text: TextFilter,
  choices: ChoicesControl,
  checkbox: CheckboxControl,
  numberRange: NumberRangeControl,
  dateRange: DateRangeControl,
};

/** Whether the field's control can show it. */
export function isOwnFilter(filter: Filter, field: FieldDef): boolean {
  if (filter.kind === 'choices' && filter.isExact) return false;
  return rulesOf(field).filter === (filter.kind === 'values' ? 'text' : filter.kind);
}

export function FilterControl({ filter, ...props }: ControlProps<Filter['kind']>): ReactNode {
  const kind = rulesOf(props.field).filter;
  if (!kind) return null;
  const Control = CONTROLS[kind] as ComponentType<ControlProps<Filter['kind']>>;
  return (
    <Control {...props} filter={filter && isOwnFilter(filter, props.field) ? filter : undefined} />
  );
}
