// Styles as props, as Tamagui takes them, for the primitives that screens draw by the hundred.
// Tamagui works each component's styles out at every render, which is slow without a JIT.
import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { RADIUS, READING_WIDTH, type ColorName, type Palette } from '@/constants/theme';

export const READABLE = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' } as const;
export const RAISED = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' } as const;

export const LAYOUT_VARIANTS = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.round },
  readable: READABLE,
  raised: RAISED,
  /** Lies over the whole of its parent. */
  covers: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});

/** A screen has a few values of each, which are compiled once. */
const SHEET_STYLES = [
  ...(['flex', 'flexGrow', 'flexShrink', 'flexDirection', 'flexWrap', 'position'] as const),
  ...(['alignItems', 'alignSelf', 'justifyContent', 'gap', 'rowGap', 'columnGap'] as const),
  ...(['padding', 'paddingHorizontal', 'paddingVertical'] as const),
  ...(['margin', 'marginHorizontal', 'marginVertical'] as const),
  ...(['borderRadius', 'borderStyle', 'borderWidth', 'overflow', 'pointerEvents'] as const),
  ...(['borderTopWidth', 'borderRightWidth', 'borderBottomWidth', 'borderLeftWidth'] as const),
];

/** These may follow a finger or a measurement, so they have any number of values. */
const INLINE_STYLES = [
  ...(['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight'] as const),
  ...(['paddingTop', 'paddingRight', 'paddingBottom', 'paddingLeft'] as const),
  ...(['marginTop', 'marginRight', 'marginBottom', 'marginLeft'] as const),
  ...(['top', 'right', 'bottom', 'left', 'flexBasis', 'aspectRatio', 'opacity'] as const),
];

const COLOR_STYLES = ['backgroundColor', 'borderColor', 'color'] as const;
const TEXT_STYLES = ['fontSize', 'textAlign', 'userSelect'] as const;

/** A name from the palette, or a colour itself. */
export type Color = ColorName | (string & {});

export type BoxProps = Pick<ViewStyle, (typeof SHEET_STYLES | typeof INLINE_STYLES)[number]> & {
  backgroundColor?: Color;
  borderColor?: Color;
};
export type LetterProps = Pick<TextStyle, (typeof TEXT_STYLES)[number]> & { color?: Color };
export type LayoutProps = BoxProps & { [Name in keyof typeof LAYOUT_VARIANTS]?: boolean };

const KINDS = new Map<string, 'sheet' | 'inline' | 'color'>([
  ...[...SHEET_STYLES, ...TEXT_STYLES].map((name) => [name, 'sheet'] as const),
  ...INLINE_STYLES.map((name) => [name, 'inline'] as const),
  ...COLOR_STYLES.map((name) => [name, 'color'] as const),
]);

const sheetsOf = memoize((name: string) =>
  memoize((value: unknown): TextStyle => StyleSheet.create({ one: { [name]: value } }).one),
);

/** A browser compiles a style that is not in a sheet again at every render. */
export const sheetStyle = (name: keyof TextStyle, value: unknown): TextStyle =>
  sheetsOf(name)(value);

type Style = TextStyle | false | undefined;

/** Adds the props' styles to `styles`, and gives back the other props. */
export function takeStyles<Props extends object>(
  props: Props,
  styles: Style[],
  palette: Palette,
  variants: Record<string, TextStyle> = LAYOUT_VARIANTS,
): Omit<Props, keyof LayoutProps | keyof LetterProps> {
  const rest: Record<string, unknown> = {};
  let inline: Record<string, unknown> | undefined;
  for (const name in props) {
    const value = props[name];
    const kind = KINDS.get(name);
    if (variants[name]) styles.push(Boolean(value) && variants[name]);
    else if (!kind) rest[name] = value;
    else if (value === undefined) continue;
    else if (kind === 'sheet') styles.push(sheetsOf(name)(value));
    else if (kind === 'color' && palette[value as ColorName])
      styles.push(sheetsOf(name)(palette[value as ColorName]));
    else (inline ??= {})[name] = value;
  }
  styles.push(inline);
  return rest as Omit<Props, keyof LayoutProps | keyof LetterProps>;
}
