import { useOpenEditor } from '@/hooks/useEditorSession';

/** Opens the editor on a new item, which may start with a title. */
export function useAddItem(collectionId: string): (title?: string) => void {
  const openEditor = useOpenEditor();
  return (title) => openEditor({ collectionId, ...(title && { title }) });
}
