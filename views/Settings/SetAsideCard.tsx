// Shown only after damage.
import type { ReactNode } from 'react';

import { confirmLoss, runOrTell, withProgress } from '@/components/overlay';
import { Button, Row, Text } from '@/components/themed';
import { shareWhenUnlocked } from '@/hooks/useAppLock';
import { useSetAside } from '@/hooks/useDamage';
import { counted } from '@/utils/words';

import { SettingsCard } from './SettingsCard';

export function SetAsideCard(): ReactNode {
  const { count, pack, remove } = useSetAside();
  if (!count) return null;
  const files = counted(count, 'file');
  async function share(): Promise<void> {
    await shareWhenUnlocked(await withProgress('Packing', pack, { cancellable: true }));
  }
  async function askToDelete(): Promise<void> {
    if (await confirmLoss(`Delete ${files}?`, 'This cannot be undone.', 'Delete for good'))
      await withProgress('Deleting', remove);
  }
  return (
    <SettingsCard
      title="Set aside"
      help="The damaged database, and the pictures and recordings of what could not be read from it. They stay until you delete them."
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
