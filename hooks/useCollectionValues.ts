import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';

import { showTotal, type MoneyTotal } from '@/catalog/totals';
import { deviceLocale } from '@/device/locale';
import { listCollectionValues } from '@/services/collectionValues';

const inWords = (total: MoneyTotal) =>
  `${total.field.role === 'paid' ? 'paid' : 'worth'} ${showTotal(total, deviceLocale())}`;

/** By collection: "worth $1,234.50", or "paid $80.00" where no item has a value. */
export function useCollectionValues(): Record<string, string> {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['collections', 'values'],
    queryFn: async ({ signal }) => mapValues(await listCollectionValues({ signal }), inWords),
    // A save on a later screen must not wait for it.
    enabled: isFocused,
  });
  return data ?? {};
}
