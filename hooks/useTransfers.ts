// Files leaving the app.
import { exportCsv, exportPdf, type Share } from '@/services/exporting';

import { untilUnlocked } from './useAppLock';

export const EXPORTERS = { csv: exportCsv, pdf: exportPdf };

export async function shareWhenUnlocked(share: Share): Promise<void> {
  await untilUnlocked();
  await share();
}
