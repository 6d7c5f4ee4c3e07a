import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/catalog/types';
import * as collections from '@/services/collections';
import { discardDraft } from '@/services/editor/saveDraft';

import { useWrite } from './queryClient';

/** Read during the launch, so that the first screen is drawn once. */
export const OVERVIEWS = {
  queryKey: ['collections'],
  queryFn: collections.listCollections,
  gcTime: Infinity,
};

/** While it is not `enabled`, it keeps what it has and reads nothing. */
export function useOverviews(enabled = true): UseQueryResult<collections.CollectionOverview[]> {
  return useQuery({ ...OVERVIEWS, enabled });
}

const ALL_TEMPLATES = { queryKey: ['template', 'all'], queryFn: collections.loadTemplates };

export function useTemplate(collectionId: string): UseQueryResult<Template> {
  const client = useQueryClient();
  return useQuery({
    queryKey: ['template', collectionId],
    queryFn: () => collections.loadTemplate(collectionId),
    // The first screen has read it, so a collection opens without a trip to the database.
    initialData() {
      const all = client.getQueryState<Template[]>(ALL_TEMPLATES.queryKey);
      if (all?.isInvalidated) return undefined;
      return all?.data?.find(({ collection }) => collection.id === collectionId);
    },
  });
}

export function useTemplates(enabled = true): UseQueryResult<Template[]> {
  return useQuery({ ...ALL_TEMPLATES, enabled });
}

/** For a tap that needs them once, as they are now. */
export function useLoadTemplates(): () => Promise<Template[]> {
  const client = useQueryClient();
  return () => client.fetchQuery({ ...ALL_TEMPLATES, staleTime: 0 });
}

export function useDrafts(collectionId: string): UseQueryResult<collections.DraftSummary[]> {
  return useQuery({
    queryKey: ['drafts', collectionId],
    queryFn: () => collections.listDrafts(collectionId),
  });
}

export const useCreateCollection = () => useWrite(collections.startCollection);

export function useCollectionWrites() {
  return {
    duplicateTemplate: useWrite(collections.duplicateTemplate),
    rename: useWrite(collections.renameCollection),
    changeKind: useWrite(collections.changeKind),
    remove: useWrite(collections.eraseCollection),
    discardDraft: useWrite(discardDraft),
  };
}
