import { clamp } from 'es-toolkit';

import type { View } from '@/catalog/order/views';

const TILE_WIDTHS = { small: 112, large: 190 };
const FEWEST_TILES = { small: 3, large: 2 };
/** Of the screen's height, so that a phone on its side shows a whole tile with its caption. */
const WIDEST_SHARE = { small: 0.28, large: 0.34 };

/** Tiles widen with large text, so that their captions hold as much. */
export function tilesAcross(
  room: number,
  size: View['gridSize'],
  { height, fontScale }: { height: number; fontScale: number },
): number {
  const width = Math.min(TILE_WIDTHS[size], height * WIDEST_SHARE[size]);
  const usual = Math.max(FEWEST_TILES[size], Math.floor(room / width));
  return clamp(Math.round(usual / fontScale), 1, usual);
}
