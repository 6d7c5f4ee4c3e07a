import { useState, type ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { openAppSettings } from '@/device/system/appSettings';
import { PermissionDenied } from '@/device/system/permissions';
import { describeError } from '@/utils/errors';

import { Button, Column, Text } from './themed';

/** A failure shown in place. A refused permission comes with the way to grant it. */
export function Problem({ error }: { error: unknown }): ReactNode {
  const [settingsHelp, setSettingsHelp] = useState('');
  if (!error) return null;
  return (
    <Column
      backgroundColor="danger"
      borderRadius={RADIUS.control}
      padding={SPACE.gap}
      gap={SPACE.tight}
    >
      <Text role="alert" aria-live="polite">
        {`${describeError(error)} ${settingsHelp}`.trim()}
      </Text>
      {error instanceof PermissionDenied && (
        <Button
          label="Open settings"
          icon="settings"
          tone="card"
          onPress={() =>
            void openAppSettings().catch((failure: unknown) =>
              setSettingsHelp(describeError(failure)),
            )
          }
        />
      )}
    </Column>
  );
}
