// The spreadsheet that is being imported: opening it, previewing it and storing it.
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PickedDocument } from '@/device/files/documents';
import { OpenImport, type Choices, type Preview } from '@/services/importing/openImport';
import type { PictureFile } from '@/services/importing/pictureFiles';
import { kindOfDocument, type DocumentKind } from '@/services/importing/spreadsheetFile';
import { storeImport } from '@/services/importing/storeImport';
import type { Job } from '@/utils/job';
import { observable } from '@/utils/observable';

import { useWrite } from './queryClient';
import { useObservable } from './useObservable';

/** Too large for a route's parameters. */
const opened = observable<OpenImport | null>(null);

interface Opener {
  kindOf(document: PickedDocument): Promise<DocumentKind>;
  open(document: PickedDocument, collectionId: string | undefined, job: Job): Promise<void>;
}

/** The first screen calls this, so it reaches the import's code only once a file is picked. */
export function useSpreadsheetOpener(): Opener {
  return {
    kindOf: (document) => kindOfDocument(document),
    open: async (...file) => opened.set(await OpenImport.open(...file)),
  };
}

/** The file is let go when the calling screen is left. */
export function useOpenImport(): OpenImport | null {
  const file = useObservable(opened);
  useEffect(
    () => () => {
      file?.close();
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
  const [{ choices, revision }, setChosen] = useState(() => ({
    choices: file.latest.choices,
    revision: 0,
  }));
  const query = useQuery({
    queryKey: ['import', file.id, revision],
    queryFn: ({ signal }) => file.preview(choices, { signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // A preview may hold 100,000 rows.
    gcTime: 0,
  });
  const choose: Choose = (change) =>
    setChosen((last) => ({ choices: { ...last.choices, ...change }, revision: last.revision + 1 }));
  return { query, choices, choose };
}

/** Nothing while it is being unpacked, or if it cannot be. */
export function usePictureAddress(picture: PictureFile | undefined): string | undefined {
  const [found, setFound] = useState<{ picture: PictureFile; address: string }>();
  useEffect(() => {
    picture?.address().then(
      (address) => setFound({ picture, address }),
      () => undefined,
    );
  }, [picture]);
  return found?.picture === picture ? found?.address : undefined;
}

export const useStoreImport = (): typeof storeImport => useWrite(storeImport);
