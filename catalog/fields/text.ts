import type { RulesOf } from './rules';
import { typedText } from './typedText';

export const text: RulesOf<'text'> = {
  ...typedText(),
  label: 'Text',
  icon: 'text',
  hasArticles: true,
};
