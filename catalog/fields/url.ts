import { naturalKey } from '../finding/folding';
import { isString, type RulesOf } from './rules';
import { typedText } from './typedText';

// A colon followed by a port, as in example.com:8080, does not start a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))/i;
const LABEL = String.raw`[\p{L}\p{M}\p{N}_-]`;
// A name's last part starts with a letter, which tells it from a price.
const HOST = String.raw`(?:${LABEL}+\.)+\p{L}${LABEL}*\.?|localhost|\d{1,3}(?:\.\d{1,3}){3}`;
const WEB_LINK = new RegExp(String.raw`^https?://(?:${HOST})(?::\d+)?(?:[/?#]\S*)?$`, 'iu');

/** Shops and messengers share a link inside a sentence. */
function linkIn(text: string): string {
  if (!/[\s<>"“”]/.test(text)) return text;
  const [, before = '', link] =
    /(^|[\s(<"“：])((?:https?:\/\/|www\.)[^\s<>"“”]+)/i.exec(text) ?? [];
  if (!link) return text;
  const isBracketed = before === '(' || !link.includes('(');
  return link.replace(isBracketed ? /\)?[.,;:!?]*$/ : /[.,;:!?]*$/, '');
}

export const url: RulesOf<'url'> = {
  ...typedText((typed) => {
    const link = linkIn(typed);
    const value = SCHEME.test(link) ? link : `https://${link}`;
    return WEB_LINK.test(value)
      ? { value }
      : { error: 'Enter an http or https link, like https://example.com.' };
  }),
  label: 'Link',
  icon: 'link',
  isValue: (value): value is string => isString(value) && /^https?:\/\//i.test(value),
  sortKey: (value) => naturalKey(value.replace(/^https?:\/\/(www\.)?/i, '')),
};
