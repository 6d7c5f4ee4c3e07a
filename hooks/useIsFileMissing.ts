import { useQuery } from '@tanstack/react-query';

import { files } from '@/device/files/files';

async function isMissing(name: string): Promise<boolean> {
  const reader = await files.openMedia(name);
  reader?.close();
  return !reader;
}

/** It opens the file, which suits a few recordings and not a list of pictures. */
export function useIsFileMissing(name: string): boolean {
  return useQuery({ queryKey: ['file', name], queryFn: () => isMissing(name) }).data ?? false;
}
