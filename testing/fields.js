// Fields and locales for tests of the rules.
import { FIELD_TYPES } from '@/catalog/fields';
import { fieldSpec } from '@/catalog/template/templates';

export const ENGLISH = { tag: 'en-US', decimalMark: '.' };
export const GERMAN = { tag: 'de-DE', decimalMark: ',' };
export const SEED = 20240102;

const SETTINGS = {
  text: { role: 'title' },
  number: { decimals: 2 },
  choices: { options: ['Mint', 'Near mint', 'Box damage', 'Loose'] },
  slider: { min: -1, max: 1, step: 0.1 },
};

/** One field of each type, named after the type. */
export const EVERY_TYPE = FIELD_TYPES.map((type) => fieldSpec(type, type, SETTINGS[type]));

export function aField(type, settings = {}) {
  const spec = EVERY_TYPE.find((candidate) => candidate.type === type);
  return { ...spec, id: type, collectionId: 'shelf', order: 0, ...settings };
}
