import { useRestore } from '@/components/backup/useRestore';
import { pickDocument } from '@/device/files/documents';

import { useImportSpreadsheet } from '../Import/useImportSpreadsheet';

/** A spreadsheet that is picked goes to Import instead. */
export function usePickAndRestore(): () => Promise<void> {
  const restore = useRestore();
  const { importIfSpreadsheet } = useImportSpreadsheet();
  return async () => {
    const document = await pickDocument();
    if (document && !(await importIfSpreadsheet(document))) await restore(document);
  };
}
