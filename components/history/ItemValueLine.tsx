import type { ReactNode } from 'react';

import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import { useItemValues } from '@/hooks/useHistory';

import { Card, Text } from '../themed';
import { ValueLine } from './ValueLine';

/** Nothing, until the item has had two values on different days. */
export function ItemValueLine({ fields, seq }: { fields: FieldDef[]; seq: number }): ReactNode {
  const field = fieldWithRole('value', fields);
  const points = useItemValues(field, seq);
  if (!field || !points) return null;
  return (
    <Card gap={SPACE.tight}>
      <Text small quiet>
        {field.name} over time
      </Text>
      <ValueLine field={field} points={points} height={44} />
    </Card>
  );
}
