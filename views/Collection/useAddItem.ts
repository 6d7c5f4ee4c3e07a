import { useAppNavigation } from '@/components/Screen';

/** Opens the editor on a new item, which may start with a title. */
export function useAddItem(collectionId: string): (title?: string) => void {
  const navigation = useAppNavigation();
  return (title) => navigation.navigate('ItemEditor', { collectionId, ...(title && { title }) });
}
