import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/catalog/types';
import * as collections from '@/services/collections';
import { discardDraft } from '@/services/editor/saveDraft';

import { useWrite } from './queryClient';

export function useOverviews(): UseQueryResult<collections.CollectionOverview[]> {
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
    create: useWrite(collections.startCollection),
    duplicateTemplate: useWrite(collections.duplicateTemplate),
    rename: useWrite(collections.renameCollection),
    chooseCover: useWrite(collections.chooseCover),
    remove: useWrite(collections.eraseCollection),
    discardDraft: useWrite(discardDraft),
  };
}

export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({ queryKey: ['template', 'all'], queryFn: collections.loadTemplates });
}
