// Opens a picked document in the preview.
import { useRestore } from '@/components/backup/useRestore';
import { runOrTell, withProgress } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { pickDocument, type PickedDocument } from '@/device/files/documents';
import { useSpreadsheetOpener } from '@/hooks/useImport';

const FAILED = 'Could not import';

export function useImportSpreadsheet(): {
  /** Opens the picker. Without a collection, the spreadsheet becomes a new one. A backup is restored. */
  pickAndImport(collectionId?: string): void;
  /** For Restore. Resolves with whether the document was a spreadsheet. */
  importIfSpreadsheet(document: PickedDocument): Promise<boolean>;
} {
  const navigation = useAppNavigation();
  const restore = useRestore();
  const { kindOf, open } = useSpreadsheetOpener();

  async function preview(document: PickedDocument, collectionId?: string): Promise<void> {
    await withProgress('Reading the file', (job) => open(document, collectionId, job), {
      cancellable: true,
    });
    navigation.navigate('Import', collectionId ? { collectionId } : {});
  }

  return {
    pickAndImport: (collectionId) =>
      runOrTell(FAILED, async () => {
        const document = await pickDocument();
        if (!document) return;
        if ((await kindOf(document)) !== 'backup') return preview(document, collectionId);
        runOrTell('Could not restore', () => restore(document));
      }),
    async importIfSpreadsheet(document) {
      if ((await kindOf(document)) !== 'spreadsheet') return false;
      runOrTell(FAILED, () => preview(document));
      return true;
    },
  };
}
