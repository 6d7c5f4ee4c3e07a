import type { ReactNode } from 'react';

import { FIELD_RULES, FIELD_TYPES } from '@/catalog/fields';
import { TYPE_IS_LOCKED } from '@/catalog/template/templates';
import type { FieldType } from '@/catalog/types';

import { choose } from '../overlay';
import { Icon, Labelled, ListRow, Text } from '../themed';

interface TypeChoiceProps {
  type: FieldType;
  isLocked: boolean | undefined;
  onChange(type: FieldType): void;
}

export function TypeChoice({ type, isLocked, onChange }: TypeChoiceProps): ReactNode {
  const { label, icon } = FIELD_RULES[type];
  async function chooseType(): Promise<void> {
    const entries = FIELD_TYPES.map((value) => ({
      label: FIELD_RULES[value].label,
      icon: FIELD_RULES[value].icon,
      selected: value === type,
      value,
    }));
    const chosen = await choose('Type', entries);
    if (chosen) onChange(chosen);
  }
  return (
    <Labelled label="Type">
      <ListRow
        tone="neutral"
        aria-label={`Type: ${label}`}
        label={label}
        icon={icon}
        disabled={isLocked}
        onPress={() => void chooseType()}
      >
        <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} />
      </ListRow>
      {isLocked && (
        <Text small quiet>
          {TYPE_IS_LOCKED}
        </Text>
      )}
    </Labelled>
  );
}
