// Each is asked once, at a tap, so no query needs to keep its answer.
export { isAnyHeld } from '@/services/finding/holders';
export { collectionHasHistory, hasOnlyFirstShelf, itemHasHistory } from '@/services/inUse';
