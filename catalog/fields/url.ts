import { naturalKey } from '../folding';
import type { RulesOf } from './rules';
import { typedText } from './typedText';

// A colon followed by a port, as in example.com:8080, does not start a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i;
const HOST = String.raw`(?:[\p{L}\p{M}\p{N}_-]+\.)+[\p{L}\p{M}\p{N}-]+\.?|localhost`;
const WEB_LINK = new RegExp(String.raw`^https?://(?:${HOST})(?::\d+)?(?:[/?#]\S*)?$`, 'iu');

export function isWebLink(value: string): boolean {
  return WEB_LINK.test(value);
}

export const url: RulesOf<'url'> = {
  ...typedText((typed) => {
    const value = SCHEME.test(typed) ? typed : `https://${typed}`;
    return isWebLink(value)
      ? { value }
      : { error: 'Enter an http or https link, like https://example.com.' };
  }),
  label: 'Link',
  icon: 'link',
  sortKey: (value) => naturalKey(value.replace(/^https?:\/\/(www\.)?/i, '')),
};
