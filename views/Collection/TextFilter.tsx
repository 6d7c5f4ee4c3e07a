// "Contains", and under it the values that repeat. What is typed narrows those too.
import { useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';

import { rulesOf } from '@/catalog/fields';
import type { KeyRange } from '@/catalog/finding/filters';
import type { Group } from '@/catalog/order/groups';
import { Chip, Row, TextField } from '@/components/themed';
import { useRepeatingValues } from '@/hooks/useSearching';
import { useView } from '@/hooks/useView';
import { thousands } from '@/utils/words';

import type { ControlProps } from './filterProps';
import { MOST_CHIPS, countedLabel, withLabelContaining } from './groupChips';

type TextFilterProps = ControlProps<'text' | 'groups'>;

const FIRST_CHIPS = 6;

const rangesOf = (filter: Group['filter'] | undefined): KeyRange[] =>
  filter?.kind === 'groups' ? filter.groups : [];

function Values({ template, field, filter, onChange }: TextFilterProps): ReactNode {
  const values = useRepeatingValues(template, field, useView(template.collection.id));
  const [most, setMost] = useState(FIRST_CHIPS);
  const chosen = rangesOf(filter);
  const isChosen = (value: Group) => chosen.some(({ label }) => label === value.label);
  const found = withLabelContaining(filter?.kind === 'text' ? filter.text : '', values);
  const commonest = new Set(
    [...found].sort((one, other) => other.count - one.count).slice(0, most),
  );
  const shown = found.filter((value) => commonest.has(value) || isChosen(value));
  if (!shown.length) return null;
  const more = `${thousands(found.length - shown.length)} more`;

  const toggle = (value: Group) =>
    onChange({
      ...value.filter,
      kind: 'groups',
      groups: isChosen(value)
        ? chosen.filter(({ label }) => label !== value.label)
        : [...chosen, ...rangesOf(value.filter)],
    });
  return (
    <Row wrap role="group" aria-label={`Values of ${field.name}`}>
      {shown.map((value) => (
        <Chip
          key={value.start}
          role="checkbox"
          label={countedLabel(value.label, value.count)}
          selected={isChosen(value)}
          onPress={() => toggle(value)}
        />
      ))}
      {shown.length < found.length && (
        <Chip
          label={more}
          aria-label={`${more} in ${field.name}`}
          icon="chevron-down"
          tone="action"
          onPress={() => setMost(most + MOST_CHIPS)}
        />
      )}
    </Row>
  );
}

export function TextFilter(props: TextFilterProps): ReactNode {
  const { field, filter, onChange } = props;
  const input = useRef<TextInputInstance>(null);
  const [initial] = useState(filter?.kind === 'text' ? filter.text : '');
  return (
    <>
      <TextField
        ref={input}
        label={`${field.name} contains`}
        placeholder="Contains"
        autoCapitalize="none"
        autoCorrect={false}
        defaultValue={initial}
        onChangeText={(text) => onChange({ kind: 'text', text })}
      />
      {rulesOf(field).singleLine && field.role !== 'title' && (
        <Values
          {...props}
          onChange={(picked) => {
            input.current?.clear();
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
