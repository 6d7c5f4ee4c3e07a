import type { RulesOf } from './rules';
import { typedText } from './typedText';

const WORD = String.raw`[^\s@,;<>:."()]+`;
const LABEL = String.raw`[\p{L}\p{M}\p{N}-]+`;
const ADDRESS = new RegExp(String.raw`^${WORD}(?:\.${WORD})*@(?:${LABEL}\.)+\p{L}${LABEL}$`, 'u');

/** Mail apps copy an address with its owner's name, and web pages as a link. */
function addressIn(text: string): string {
  const bare = /^[^<>]*<([^<>]+)>$/.exec(text)?.[1]?.trim() ?? text;
  return /^mailto:([^?]*)/i.exec(bare)?.[1]?.replace(/%40/, '@').replace(/%2B/gi, '+') ?? bare;
}

export const email: RulesOf<'email'> = {
  ...typedText((typed) => {
    const value = addressIn(typed);
    return ADDRESS.test(value) ? { value } : { error: 'Enter an address like user@example.com.' };
  }),
  label: 'Email',
  icon: 'mail',
};
