import { EMPTY, same, type RulesOf } from './rules';

export const checkbox: RulesOf<'checkbox'> = {
  label: 'Checkbox',
  icon: 'checkbox',
  filter: 'checkbox',
  isYesOrNo: true,
  blank: false,
  toInput: same,
  parse: (ticked) => ({ value: ticked || undefined }),
  isValue: (value) => typeof value === 'boolean',
  isEmpty: (ticked) => !ticked,
  sortKey: () => 1,
  grouping: (_, { name }) => ({
    label: () => `${name}: yes`,
    isByValue: true,
    filter: () => ({ kind: 'checkbox', ticked: true }),
  }),
  directions: () => ['Unticked first', 'Ticked first'],
  display: () => 'Yes',
  exportText: () => 'Yes',
  readExported(text) {
    if (/^(yes|y|true|1|x|✓)$/i.test(text.trim())) return { value: true };
    return /^(no|n|false|0|)$/i.test(text.trim()) ? EMPTY : { error: 'Enter Yes or No.' };
  },
};
