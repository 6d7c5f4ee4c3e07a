// "Contains", and under it the values that repeat. What is typed narrows those too.
import { useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';

import { rulesOf } from '@/catalog/fields';
import type { Group } from '@/catalog/order/groups';
import type { Role } from '@/catalog/types';
import { Chip, Row, TextField } from '@/components/themed';
import { useRepeatingValues } from '@/hooks/useSearching';
import { toggled } from '@/utils/lists';
import { thousands } from '@/utils/words';

import type { ControlProps } from './filterProps';
import { MOST_CHIPS, countedLabel, withLabelContaining } from './groupChips';

type TextFilterProps = ControlProps<'text' | 'values'>;

const FIRST_CHIPS = 6;

/** Each of these names one figure, so its values are searched for, not picked from. */
const NAMING_ROLES: (Role | null)[] = ['title', 'boxNumber', 'boxCode', 'barcode'];

function Values({ template, field, filter, onChange }: TextFilterProps): ReactNode {
  const values = useRepeatingValues(template, field);
  const [most, setMost] = useState(FIRST_CHIPS);
  const chosen = filter?.kind === 'values' ? filter.values : [];
  const isChosen = (value: Group) => chosen.includes(value.label);
  const found = withLabelContaining(filter?.kind === 'text' ? filter.text : '', values);
  const commonest = new Set(
    [...found].sort((one, other) => other.count - one.count).slice(0, most),
  );
  const shown = found.filter((value) => commonest.has(value) || isChosen(value));
  if (!shown.length) return null;
  const more = `${thousands(found.length - shown.length)} more`;

  return (
    <Row wrap role="group" aria-label={`Values of ${field.name}`}>
      {shown.map((value) => (
        <Chip
          key={value.start}
          role="checkbox"
          label={countedLabel(value.label, value.count)}
          selected={isChosen(value)}
          onPress={() => onChange({ kind: 'values', values: toggled(chosen, value.label) })}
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
      {rulesOf(field).singleLine && !NAMING_ROLES.includes(field.role) && (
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
