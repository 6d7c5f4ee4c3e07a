// Layout as props, as Tamagui's stacks take it, for the primitives that lists draw by the hundred.
import type { ViewStyle } from 'react-native';

import { RADIUS, READING_WIDTH } from '@/constants/theme';

export const READABLE = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' } as const;
export const RAISED = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' } as const;

const VARIANTS = {
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.round },
  readable: READABLE,
  raised: RAISED,
} as const satisfies Record<string, ViewStyle>;

const STYLE_NAMES = [
  ...(['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'flexDirection', 'flexWrap'] as const),
  ...(['alignItems', 'alignSelf', 'justifyContent', 'gap', 'overflow', 'aspectRatio'] as const),
  ...(['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight'] as const),
  ...(['padding', 'paddingHorizontal', 'paddingVertical'] as const),
  ...(['paddingTop', 'paddingRight', 'paddingBottom', 'paddingLeft'] as const),
  ...(['margin', 'marginHorizontal', 'marginVertical'] as const),
  ...(['marginTop', 'marginRight', 'marginBottom', 'marginLeft'] as const),
  ...(['position', 'top', 'right', 'bottom', 'left', 'borderRadius'] as const),
];
const STYLES = new Set<string>(STYLE_NAMES);

export type LayoutProps = Pick<ViewStyle, (typeof STYLE_NAMES)[number]> & {
  [Name in keyof typeof VARIANTS]?: boolean;
};

/** Of two props that set the same thing, the later one wins. */
export function splitLayout<Props extends LayoutProps>(
  props: Props,
): [layout: ViewStyle, rest: Omit<Props, keyof LayoutProps>] {
  const layout: Record<string, unknown> = {};
  const rest: Record<string, unknown> = {};
  for (const name in props) {
    const value = props[name];
    if (name in VARIANTS) Object.assign(layout, value && VARIANTS[name as keyof typeof VARIANTS]);
    else if (!STYLES.has(name)) rest[name] = value;
    else if (value !== undefined) layout[name] = value;
  }
  return [layout, rest as Omit<Props, keyof LayoutProps>];
}
