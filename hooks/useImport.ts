// The spreadsheet that is being imported: opening it, previewing it and storing it.
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PickedDocument } from '@/device/files/documents';
import { OpenImport, type Choices, type Preview } from '@/services/importing/openImport';
import { storeImport, type Imported } from '@/services/importing/storeImport';
import type { Job } from '@/utils/job';
import { observable } from '@/utils/observable';

import { useWrite } from './queryClient';
import { useObservable } from './useObservable';

export { kindOfDocument } from '@/services/importing/spreadsheetFile';

/** Too large for a route's parameters. */
const opened = observable<OpenImport | null>(null);

export async function openSpreadsheet(
  document: PickedDocument,
  collectionId: string | undefined,
  job: Job,
): Promise<void> {
  opened.set(await OpenImport.open(document, collectionId, job));
}

/** The file is let go when the calling screen is left. */
export function useOpenImport(): OpenImport | null {
  const file = useObservable(opened);
  useEffect(
    () => () => {
      file?.pictures.close();
      if (opened.get() === file) opened.set(null);
    },
    [file],
  );
  return file;
}

export type Choose = (change: Partial<Choices>) => void;

export function usePreview(file: OpenImport): {
  query: UseQueryResult<Preview>;
  /** Ahead of the preview's while that is being worked out. */
  choices: Choices;
  choose: Choose;
} {
  const [{ choices, revision }, setChosen] = useState({
    choices: file.latest.choices,
    revision: 0,
  });
  const query = useQuery({
    queryKey: ['import', file.id, revision],
    queryFn: ({ signal }) => file.preview(choices, { signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const choose: Choose = (change) =>
    setChosen((last) => ({ choices: { ...last.choices, ...change }, revision: last.revision + 1 }));
  return { query, choices, choose };
}

export const useStoreImport = (): typeof storeImport => useWrite(storeImport);
