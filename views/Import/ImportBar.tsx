import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReactNode } from 'react';

import { useBottomBar } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { Button, Column } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { counted } from '@/utils/words';

export const BAR_HEIGHT = TOUCH + 2 * SPACE.gap;

export function ImportBar({
  count,
  failure,
  onImport,
}: {
  count: number;
  failure: unknown;
  onImport(): void;
}): ReactNode {
  useBottomBar(BAR_HEIGHT);
  return (
    <Column backgroundColor="header" paddingBottom={useSafeAreaInsets().bottom}>
      <Column readable padding={SPACE.gap} gap={SPACE.tight}>
        <Problem error={failure} />
        <Button
          label={`Import ${counted(count, 'item')}`}
          icon="download"
          tone="confirm"
          disabled={!count}
          onPress={onImport}
        />
      </Column>
    </Column>
  );
}
