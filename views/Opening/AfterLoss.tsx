import { useEffect, useEffectEvent } from 'react';

import { useRestore } from '@/components/backup/useRestore';
import { ask, runOrTell } from '@/components/overlay';
import { pickDocument } from '@/device/files/documents';

/** Says once why the app is empty, and offers the way back. */
export function AfterLoss(): null {
  const restore = useRestore();
  const offer = useEffectEvent(async () => {
    const wantsRestore = await ask(
      'Starting again',
      'The earlier catalogue could not be read. Its files were set aside, and Settings can share or delete them.',
      [
        { label: 'Restore a backup', tone: 'confirm', value: true },
        { label: 'Start empty', tone: 'neutral' },
      ],
    );
    const document = wantsRestore && (await pickDocument());
    if (document) await restore(document);
  });
  useEffect(() => runOrTell('Could not restore', () => offer()), []);
  return null;
}
