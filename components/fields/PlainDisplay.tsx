import type { ReactNode } from 'react';

import { displayValue } from '@/catalog/fields';
import type { FieldDef, Value } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';

import { Text } from '../themed';

export function PlainDisplay({ field, value }: { field: FieldDef; value: Value }): ReactNode {
  return <Text userSelect="text">{displayValue(field, value, deviceLocale())}</Text>;
}
