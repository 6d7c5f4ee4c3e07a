// Shares a long list of options out over a line or two of chips, without measuring any.
import { characterCount } from '@/utils/words';

/** So few are all shown if they fit a usual phone, even where a narrow one or large text wraps them more. */
const FEW_OPTIONS = 4;
const USUAL_PHONE = { width: 364, fontScale: 1 };
// In points, at the phone's standard text size. A chip that turns out wider is shortened.
const LETTER_WIDTH = 6.9;
const CHIP_FRAME = 49;
const CHIP_GAP = 7;
/** The chip that ends the last line: More, or New. */
const LAST_CHIP = 80;

export interface ChipRoom {
  width: number;
  fontScale: number;
  lines: number;
}

/** As many as fit, in the order given, with room left at the end for one more chip. */
export function optionLines(options: string[], { width, fontScale, lines }: ChipRoom): string[][] {
  const filled: string[][] = [];
  let next = 0;
  while (filled.length < lines && next < options.length) {
    const line: string[] = [];
    let room = filled.length === lines - 1 ? width - LAST_CHIP * fontScale - CHIP_GAP : width;
    for (; next < options.length; next++) {
      room -= CHIP_FRAME + characterCount(options[next]!) * LETTER_WIDTH * fontScale;
      if (room < 0 && line.length) break;
      line.push(options[next]!);
      room -= CHIP_GAP;
    }
    filled.push(line);
  }
  return filled;
}

export function showsEveryOption(options: string[], room: ChipRoom): boolean {
  const fit = (within: ChipRoom) => optionLines(options, within).flat().length === options.length;
  return fit(room) || (options.length <= FEW_OPTIONS && fit({ ...room, ...USUAL_PHONE }));
}
