// Shown only after damage: what is left to do about it.
import type { ReactNode } from 'react';

import { confirmLoss, runOrTell, withProgress } from '@/components/overlay';
import { Button, Row, Text } from '@/components/themed';
import { shareWhenUnlocked } from '@/hooks/useAppLock';
import { packSetAside, useDamagedCollections, useSetAside } from '@/hooks/useBackup';
import { startAgain } from '@/hooks/useBoot';
import { counted } from '@/utils/words';

import { SettingsCard } from './SettingsCard';

async function askToStartAgain(): Promise<void> {
  const isSure = await confirmLoss(
    'Start again?',
    'Every collection is set aside and the app starts empty. Only a backup brings them back, so make one first.',
    'Set aside',
  );
  if (isSure) startAgain();
}

export function DamageCard(): ReactNode {
  const names = useDamagedCollections();
  if (!names.length) return null;
  return (
    <SettingsCard
      title="Damage"
      help="Back up first: it keeps everything that can be read. Then start again, and restore that backup or an earlier one."
    >
      <Text>{`Some items of ${names.join(', ')} cannot be read.`}</Text>
      <Button
        label="Set aside and start again"
        icon="refresh"
        tone="danger"
        onPress={() => runOrTell('Could not start again', askToStartAgain)}
      />
    </SettingsCard>
  );
}

async function share(): Promise<void> {
  await shareWhenUnlocked(await withProgress('Packing', packSetAside, { cancellable: true }));
}

export function SetAsideCard(): ReactNode {
  const { count, remove } = useSetAside();
  if (!count) return null;
  const files = counted(count, 'file');
  async function askToDelete(): Promise<void> {
    if (await confirmLoss(`Delete ${files}?`, 'This cannot be undone.', 'Delete for good'))
      await withProgress('Deleting', remove);
  }
  return (
    <SettingsCard
      title="Set aside"
      help="The pictures, recordings and database of a catalogue that could not be read. They stay until you delete them."
    >
      <Text>{files}</Text>
      <Row wrap>
        <Button
          grow
          label="Share as ZIP"
          icon="share"
          onPress={() => runOrTell('Could not share the files', share)}
        />
        <Button
          grow
          label="Delete files"
          icon="trash"
          tone="danger"
          onPress={() => runOrTell('Could not delete the files', askToDelete)}
        />
      </Row>
    </SettingsCard>
  );
}
