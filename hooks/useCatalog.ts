import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Template } from '@/catalog/types';
import * as collections from '@/services/collections';
import { discardDraft } from '@/services/editor/saveDraft';

import { CATALOG, useWrite } from './queryClient';

export type { CollectionOverview, DraftSummary } from '@/services/collections';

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
    create: useWrite(collections.startCollection, ['collections', 'template']),
    duplicateTemplate: useWrite(collections.duplicateTemplate, ['collections', 'template']),
    rename: useWrite(collections.renameCollection, ['collections', 'template']),
    chooseCover: useWrite(collections.chooseCover, ['collections', 'template']),
    remove: useWrite(collections.eraseCollection, CATALOG),
    discardDraft: useWrite(discardDraft, ['collections', 'drafts']),
  };
}

export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({ queryKey: ['template', 'all'], queryFn: collections.loadTemplates });
}
