import * as shared from '@/components/itemActions/useItemActions';
import type { Routes } from '@/constants/routes';

export type Target = shared.Target & { to?: unknown; open?(route: Routes['ItemEditor']): void };

/** @deprecated It is in components/itemActions. */
export const useItemActions: () => { move(target: Target): void; remove(target: Target): void } =
  shared.useItemActions;
