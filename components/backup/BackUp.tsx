import { useEffect, useState, type ReactNode } from 'react';

import { SPACE } from '@/constants/theme';
import { shareWhenUnlocked } from '@/hooks/useAppLock';
import { useBackUp, useKeepBackup } from '@/hooks/useBackup';
import { useSubmit } from '@/hooks/useSubmit';
import type { Backup } from '@/services/backup/backUp';
import { counted } from '@/utils/words';

import { tell, withProgress } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column, Row, Text } from '../themed';

async function tellOfGaps({ missingFiles, followsLoss }: Backup): Promise<void> {
  const gaps = [
    missingFiles && `${counted(missingFiles, 'file')} could not be found on this device.`,
    followsLoss &&
      'What damage took from the catalogue is not in it, so keep your earlier backups too.',
  ].filter(Boolean);
  if (gaps.length) await tell('Some things are left out', gaps.join(' '));
}

interface BackUpProps {
  /** Lays out the Back up button with whatever stands beside it. */
  children(button: ReactNode): ReactNode;
  isQuiet?: boolean;
}

/** Makes and shares a backup. No share sheet says whether it was used, so the collector is asked. */
export function BackUp({ children, isQuiet }: BackUpProps): ReactNode {
  const [unconfirmed, setUnconfirmed] = useState<Backup>();
  const backUp = useBackUp();
  const keepBackup = useKeepBackup();
  const { submit, failure } = useSubmit((action: () => Promise<void>) => action());

  // Once the question is answered or left behind, the file has done its job.
  useEffect(() => () => void unconfirmed?.discard(), [unconfirmed]);

  async function make(): Promise<void> {
    setUnconfirmed(undefined);
    await unconfirmed?.discard();
    const backup = await withProgress('Backing up', backUp, { cancellable: true });
    await tellOfGaps(backup);
    await shareWhenUnlocked(backup.share).catch(async (error: unknown) => {
      await backup.discard();
      throw error;
    });
    setUnconfirmed(backup);
  }

  async function keep(step: () => Promise<void>): Promise<void> {
    await keepBackup(step);
    setUnconfirmed(undefined);
  }

  const saveToFolder = unconfirmed?.saveToFolder;
  return (
    <>
      {children(
        <Button
          grow={!isQuiet}
          label="Back up"
          icon="archive"
          tone={isQuiet ? 'action' : 'confirm'}
          onPress={() => submit(make)}
        />,
      )}
      {unconfirmed && (
        <Column gap={SPACE.tight}>
          <Text bold aria-live="polite">
            Did you save the backup?
          </Text>
          <Text small quiet>
            If it is still being sent, stay here until it has arrived.
          </Text>
          <Row wrap>
            <Button
              grow
              label="Yes, it is saved"
              icon="checkmark"
              tone="confirm"
              onPress={() => submit(() => keep(unconfirmed.markKept))}
            />
            {saveToFolder && (
              <Button
                grow
                label="Save to a folder"
                icon="folder"
                onPress={() =>
                  submit(() => keep(() => withProgress('Saving the backup', saveToFolder)))
                }
              />
            )}
            <Button grow label="No" tone="neutral" onPress={() => setUnconfirmed(undefined)} />
          </Row>
        </Column>
      )}
      <Problem error={failure} />
    </>
  );
}
