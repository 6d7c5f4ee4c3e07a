import { textKey } from '../order/textKeys';
import { isString, type Parsed, type RulesOf } from './rules';
import { typedText } from './typedText';

// A colon followed by a port, as in example.com:8080, does not start a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i;
const LABEL = String.raw`[\p{L}\p{M}\p{N}_-]`;
// A name's last part starts with a letter, which tells it from a price.
const HOST = String.raw`(?:${LABEL}+\.)+\p{L}${LABEL}*\.?|localhost|\d{1,3}(?:\.\d{1,3}){3}`;
const WEB_LINK = new RegExp(String.raw`^https?://(?:${HOST})(?::\d+)?(?:[/?#]\S*)?$`, 'iu');

const LINK_START = /(^|[\s(<"“：])((?:https?:\/\/|www\.)[^<>"“”\n]+)/i;
const PUNCTUATED = /[.,;:!?)]$/;
const FILE_NAME = /\w\.(?:jpe?g|png|gif|webp|heic|pdf|html?|php|mp4|mov)[.,;:!?)]*$/i;
const SLASH_OR_QUERY = /\S\/|\?\S/;

/** A path may have spaces. Within a sentence, which may say "and/or", only a file's name proves it. */
function splitAfterLink(
  text: string,
  isInSentence: boolean,
): [link: string, hasDoubtfulRest: boolean] {
  const endsPath = (word: string) =>
    FILE_NAME.test(word) || (!isInSentence && SLASH_OR_QUERY.test(word));
  const words = text.trim().split(' ');
  const stop = words.findIndex((word) => PUNCTUATED.test(word));
  const hasPath = /[^:/]\//.test(words[0]!);
  const possible = words.slice(0, hasPath ? stop + 1 || undefined : 1);
  const end = possible.findLastIndex((word, at) => !at || endsPath(word)) + 1;
  return [possible.slice(0, end).join('%20'), end < possible.length];
}

/** Shops and messengers share a link inside a sentence. */
function linkIn(text: string): Parsed<string> {
  if (!/[\s<>"“”]/.test(text)) return { value: text };
  if (/(?:https?:\/\/|www\.).*\s(?:https?:\/\/|www\.)/is.test(text))
    return { error: 'Enter one link.' };
  const found = LINK_START.exec(text);
  const [, before = '', start = text] = found ?? [];
  const [link, hasDoubtfulRest] = splitAfterLink(start, found !== null && found.index > 0);
  if (hasDoubtfulRest && !before) {
    return { error: 'Enter the link without the words after it. Write a space in it as %20.' };
  }
  if (!found && !link.includes('/')) return { value: text };
  const isBracketed = before === '(' || !link.includes('(');
  return { value: link.replace(isBracketed ? /\)?[.,;:!?]*$/ : /[.,;:!?]*$/, '') };
}

export const url: RulesOf<'url'> = {
  ...typedText((typed) => {
    const found = linkIn(typed);
    if (found.error !== undefined) return found;
    const { value: link = '' } = found;
    const value = SCHEME.test(link) ? link : `https://${link}`;
    return WEB_LINK.test(value)
      ? { value }
      : { error: 'Enter an http or https link, like https://example.com.' };
  }),
  label: 'Link',
  icon: 'link',
  isValue: (value): value is string => isString(value) && /^https?:\/\//i.test(value),
  sortKey: (value, _field, locale) => textKey(value.replace(/^https?:\/\/(www\.)?/i, ''), locale),
};
