import { useEffect, useState } from 'react';

import { files } from '@/device/files';

/** Undefined while a browser is opening the file, and when it is missing. */
export function useMediaUri(name: string | null | undefined): string | undefined {
  const [opened, setOpened] = useState<{ name: string; uri: string }>();
  const known = name ? files.knownUriOf(name) : undefined;
  useEffect(() => {
    if (!name || known) return;
    let isWanted = true;
    files.uriOf('media', name).then(
      (uri) => isWanted && setOpened({ name, uri }),
      () => undefined,
    );
    return () => void (isWanted = false);
  }, [name, known]);
  return known ?? (opened && opened.name === name ? opened.uri : undefined);
}
