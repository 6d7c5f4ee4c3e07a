import type { ReactNode } from 'react';

import { BottomBar } from '@/components/BottomBar';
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
  return (
    <BottomBar>
      <Column padding={SPACE.hair} gap={SPACE.tight}>
        <Problem error={failure} />
        <Button
          label={count ? `Import ${counted(count, 'item')}` : 'Nothing to import'}
          icon="download"
          tone="confirm"
          disabled={!count}
          onPress={onImport}
        />
      </Column>
    </BottomBar>
  );
}
