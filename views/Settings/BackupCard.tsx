import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/calendar';
import { tell, withProgress } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { Button, Row, Text } from '@/components/themed';
import { pickDocument } from '@/device/documents';
import { deviceLocale } from '@/device/locale';
import { useSubmit } from '@/hooks/useSubmit';
import { useBackup, useLastBackupAt } from '@/hooks/useTransfers';
import { timeAgo } from '@/utils/time';
import { counted } from '@/utils/words';

import { SettingsCard } from './SettingsCard';

export function BackupCard(): ReactNode {
  const { data: lastAt } = useLastBackupAt();
  const backup = useBackup();
  const { submit, failure } = useSubmit((action: () => Promise<void>) => action());

  async function backUp(): Promise<void> {
    const { share, missingFiles } = await withProgress('Backing up', backup.backUp, {
      cancellable: true,
    });
    if (missingFiles) {
      await tell(
        'Some files were missing',
        `${counted(missingFiles, 'file')} could not be found on this device. Everything else is in the backup.`,
      );
    }
    await backup.share(share);
  }

  async function restore(): Promise<void> {
    const uri = (await pickDocument())?.uri;
    if (!uri) return;
    const { collectionNames, items, files } = await withProgress(
      'Restoring',
      (job) => backup.restore(uri, job),
      { cancellable: true },
    );
    const added = `${counted(collectionNames.length, 'collection')} with ${counted(items, 'item')} and ${counted(files, 'media file')}`;
    await tell(
      'Backup restored',
      `Added ${added}${collectionNames.length ? ':' : ''} ${collectionNames.join(', ')}`.trim() +
        '.',
    );
  }

  return (
    <SettingsCard
      title="Backup"
      help="One ZIP file with every collection and its media. Keep it somewhere other than this device. Restoring adds collections and never overwrites."
    >
      <Text>
        {lastAt
          ? `Last backup made ${timeAgo(lastAt)}, on ${showDayOf(lastAt, deviceLocale())}.`
          : 'No backup made yet.'}
      </Text>
      <Row wrap>
        <Button grow label="Back up" icon="archive" tone="confirm" onPress={() => submit(backUp)} />
        <Button grow label="Restore backup" icon="download" onPress={() => submit(restore)} />
      </Row>
      <Problem error={failure} />
    </SettingsCard>
  );
}
