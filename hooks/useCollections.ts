import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useCallback } from 'react';

import type { Template } from '@/catalog/types';
import * as collections from '@/services/collections';
import { discardDraft } from '@/services/editor/saveDraft';
import { createQueue } from '@/utils/queue';

import { CATALOG, useRefresh, useWrite } from './queryClient';

export type { CollectionSummary, DraftSummary, ViewChoice } from '@/services/collections';

export function useCollections(): UseQueryResult<collections.CollectionSummary[]> {
  return useQuery({ queryKey: ['collections'], queryFn: collections.listCollections });
}

export function useTemplate(collectionId: string): UseQueryResult<Template> {
  return useQuery({
    queryKey: ['template', collectionId],
    queryFn: () => collections.loadTemplate(collectionId),
  });
}

export function useDrafts(collectionId: string): UseQueryResult<collections.DraftSummary[]> {
  return useQuery({
    queryKey: ['drafts', collectionId],
    queryFn: () => collections.listDrafts(collectionId),
  });
}

export function useCollectionWrites() {
  return {
    create: useWrite(collections.createCollection, ['collections']),
    duplicateTemplate: useWrite(collections.duplicateTemplate, ['collections']),
    rename: useWrite(collections.renameCollection, ['collections', 'template']),
    remove: useWrite(collections.deleteCollection, CATALOG),
    discardDraft: useWrite(discardDraft, ['collections', 'drafts']),
  };
}

const inTurn = createQueue();

/** Resolves when the listing that a new choice starts has been answered. */
async function listingAnswered(client: QueryClient): Promise<void> {
  await delay(0);
  const listings = client.getQueryCache().findAll({ queryKey: ['items', 'listing'] });
  await Promise.allSettled(listings.map(({ promise }) => promise));
}

/** Shows the choice first and stores it after: the write would hold up the rows. */
export function useChooseView(
  collectionId: string,
): (choice: collections.ViewChoice) => Promise<void> {
  const client = useQueryClient();
  const refresh = useRefresh();
  return useCallback(
    async (choice) => {
      await client.cancelQueries({ queryKey: ['template', collectionId] });
      client.setQueryData<Template>(
        ['template', collectionId],
        (template) =>
          template && { ...template, collection: { ...template.collection, ...choice } },
      );
      try {
        await inTurn(async () => {
          await listingAnswered(client);
          await collections.chooseView(collectionId, choice);
        });
      } catch (error) {
        void refresh(['template']);
        throw error;
      }
      if ('coverMediaId' in choice) await refresh(['collections']);
    },
    [client, refresh, collectionId],
  );
}
