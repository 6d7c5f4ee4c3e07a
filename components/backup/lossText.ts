import type { Loss } from '@/db/settings';
import { thousands } from '@/utils/words';

const NAMED_LOSSES = 8;

export function bulleted(losses: string[]): string {
  const more = losses.length - NAMED_LOSSES;
  return [...losses.slice(0, NAMED_LOSSES), ...(more > 0 ? [`and ${thousands(more)} more`] : [])]
    .map((line) => `• ${line.charAt(0).toUpperCase()}${line.slice(1)}`)
    .join('\n');
}

export function lossText({ lost }: Loss): string {
  if (lost === 'everything')
    return 'The earlier catalogue could not be read. Its files were set aside, and Settings can share or delete them.';
  return `It has been repaired, but this could not be read:\n\n${bulleted(lost)}\n\nA backup can bring back missing items, or a whole collection as a copy.`;
}
