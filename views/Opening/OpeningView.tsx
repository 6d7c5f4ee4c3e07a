// What shows before the catalogue is open. It is above no lock, so it shows nothing of its contents.
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Button, Column, Meter, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { stayAwake } from '@/device/system/awake';
import { retry, startAgain } from '@/hooks/useBoot';
import { describeError, isDamage } from '@/utils/errors';

export function Updating({ percent }: { percent: number }): ReactNode {
  useEffect(() => stayAwake('updating'), []);
  return (
    <EmptyState
      icon="sparkles"
      title="Updating your catalogue"
      help="This happens once. If the app closes meanwhile, nothing is lost."
    >
      <Column
        role="progressbar"
        accessible
        aria-label="Updating"
        aria-valuenow={percent}
        width="100%"
        maxWidth={280}
        gap={SPACE.tight}
      >
        <Meter share={percent / 100} />
        <Text quiet centered>{`${percent}%`}</Text>
      </Column>
    </EmptyState>
  );
}

const DAMAGED =
  'Its file is damaged. You can set it aside with its pictures and recordings, then start empty or restore a backup. A PIN stays as it is.';

export function OpenFailure({ error }: { error: unknown }): ReactNode {
  const isDamaged = isDamage(error);
  return (
    <EmptyState
      icon="alert-circle"
      title="The catalogue could not be opened"
      help={`${isDamaged ? DAMAGED : describeError(error)}\nNothing was erased.`}
    >
      <Button label="Try again" icon="refresh" onPress={retry} />
      {isDamaged && (
        <Button
          label="Set aside and start again"
          icon="archive"
          tone="neutral"
          onPress={startAgain}
        />
      )}
    </EmptyState>
  );
}
