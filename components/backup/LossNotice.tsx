import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/values/calendar';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useLoss } from '@/hooks/useDamage';

import { runOrTell } from '../overlay';
import { Icon, ListRow } from '../themed';
import { useTellOfLoss } from './useTellOfLoss';

/** Draws nothing unless damage has taken something. It stays until the collector dismisses it. */
export function LossNotice(): ReactNode {
  const loss = useLoss();
  const tellOfLoss = useTellOfLoss();
  if (!loss) return null;
  return (
    <ListRow
      label="Some of the catalogue was lost"
      help={`Damage found on ${showDayOf(loss.at, deviceLocale())}`}
      icon="alert-circle"
      tone="danger"
      marginHorizontal={SPACE.inset}
      marginTop={SPACE.gap}
      onPress={() => runOrTell('Could not restore', () => tellOfLoss(loss))}
    >
      <Icon name="chevron-forward" />
    </ListRow>
  );
}
