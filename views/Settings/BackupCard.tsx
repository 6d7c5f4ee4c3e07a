import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/values/calendar';
import { BackUp } from '@/components/backup/BackUp';
import { Problem } from '@/components/Problem';
import { Button, Row, Text } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { useBackupState } from '@/hooks/useBackup';
import { useSubmit } from '@/hooks/useSubmit';
import { timeAgo } from '@/utils/time';

import { SettingsCard } from './SettingsCard';
import { usePickAndRestore } from './usePickAndRestore';

export function BackupCard(): ReactNode {
  const lastAt = useBackupState().data?.lastAt;
  const restoring = useSubmit(usePickAndRestore());
  return (
    <SettingsCard
      title="Backup"
      help="One ZIP file with every collection, draft and media file. Keep it somewhere other than this device. Restoring brings back what is missing, and never overwrites."
    >
      <Text>
        {lastAt
          ? `Last backup made ${timeAgo(lastAt)}, on ${showDayOf(lastAt, deviceLocale())}.`
          : 'No backup kept yet.'}
      </Text>
      <BackUp>
        {(button) => (
          <Row wrap>
            {button}
            <Button
              grow
              label="Restore backup"
              icon="download"
              onPress={() => restoring.submit()}
            />
          </Row>
        )}
      </BackUp>
      <Problem error={restoring.failure} />
    </SettingsCard>
  );
}
