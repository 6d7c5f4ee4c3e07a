import { isString, type RulesOf, type SortKey } from './rules';
import { typedText } from './typedText';

const GREY_HUE = 360;

function hueAndLightness(hex: string): [number, number] {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16);
  const [red, green, blue] = [channel(1), channel(3), channel(5)];
  const [high, low] = [Math.max(red, green, blue), Math.min(red, green, blue)];
  const spread = high - low;
  if (!spread) return [GREY_HUE, high + low];
  let sixths = (red - green) / spread + 4;
  if (high === red) sixths = ((green - blue) / spread + 6) % 6;
  else if (high === green) sixths = (blue - red) / spread + 2;
  return [sixths * 60, high + low];
}

const HUE_STEP = 10_000_000;
const FAMILIES: [belowHue: number, name: string][] = [
  [15, 'Reds'],
  [45, 'Oranges'],
  [70, 'Yellows'],
  [170, 'Greens'],
  [255, 'Blues'],
  [300, 'Purples'],
  [GREY_HUE, 'Pinks and crimsons'],
];
const familyOf = (key: SortKey) =>
  FAMILIES.find(([belowHue]) => Number(key) < belowHue * HUE_STEP)?.[1] ?? 'Greys';

export const color: RulesOf<'color'> = {
  ...typedText((typed) => {
    const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(typed)?.[1]?.toUpperCase();
    if (!digits) return { error: 'Enter three or six hex digits, like #F80 or #FF8800.' };
    return { value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
  }),
  label: 'Colour',
  icon: 'color-palette',
  filter: undefined,
  isValue: (value): value is string => isString(value) && /^#[\da-f]{6}$/i.test(value),
  sortKey(value) {
    const [hue, lightness] = hueAndLightness(value);
    return Math.round(hue * 10_000) * 1_000 + lightness;
  },
  grouping: () => ({ bandOf: familyOf, label: familyOf }),
  directions: () => ['Red to violet, then greys', 'Greys, then violet to red'],
};
