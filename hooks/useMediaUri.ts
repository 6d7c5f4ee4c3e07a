import { useEffect, useState } from 'react';

import { files } from '@/device/files/files';

export interface MediaFile {
  /** Undefined while a browser is opening the file. */
  uri?: string;
  /** Only a browser knows in advance. A phone finds out when the address fails to load. */
  isMissing?: boolean;
}

export function useMediaFile(name: string | null | undefined): MediaFile {
  const [opened, setOpened] = useState<MediaFile & { name: string }>();
  const known = name ? files.knownUriOf(name) : undefined;
  useEffect(() => {
    if (!name || known) return;
    let isWanted = true;
    files.uriOf('media', name).then(
      (uri) => isWanted && setOpened({ name, uri }),
      () => isWanted && setOpened({ name, isMissing: true }),
    );
    return () => void (isWanted = false);
  }, [name, known]);
  return !known && opened && opened.name === name ? opened : { uri: known };
}

export function useMediaUri(name: string | null | undefined): string | undefined {
  return useMediaFile(name).uri;
}
