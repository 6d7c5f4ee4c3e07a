import { deleteItems } from '@/services/bulk/deleting';

export type { Undo } from '@/services/undo';

export function useBulkWrites() {
  return { deleteItems };
}
