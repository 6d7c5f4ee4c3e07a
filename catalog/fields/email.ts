import type { RulesOf } from './rules';
import { typedText } from './typedText';

const ADDRESS = /^[^\s@,;<>:]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const email: RulesOf<'email'> = {
  ...typedText((value) =>
    ADDRESS.test(value) ? { value } : { error: 'Enter an address like user@example.com.' },
  ),
  label: 'Email',
  icon: 'mail',
};
