import type { RulesOf } from './rules';
import { typedText } from './typedText';

const ADDRESS =
  /^[^\s@,;<>:.]+(?:\.[^\s@,;<>:.]+)*@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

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
