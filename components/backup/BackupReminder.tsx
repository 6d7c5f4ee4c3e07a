import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBackupState } from '@/hooks/useBackup';
import { counted } from '@/utils/words';

import { Card, Row, Text } from '../themed';
import { BackUp } from './BackUp';

/** Draws nothing until enough changes have gone without a backup for long enough. */
export function BackupReminder(): ReactNode {
  const { data } = useBackupState(useIsFocused());
  if (!data?.isDue) return null;
  return (
    <Card testID="backup-reminder">
      <BackUp isQuiet>
        {(button) => (
          <Row>
            <Text small quiet flex={1}>
              {`${counted(data.changes, 'change')} ${data.lastAt ? 'since your last backup' : 'and no backup yet'}.`}
            </Text>
            {button}
          </Row>
        )}
      </BackUp>
    </Card>
  );
}
