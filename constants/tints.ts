// The named colours of options and series: a `fill` behind text, and a `strong` one for marks and bars.
import type { Scheme } from './theme';

export interface Tint {
  fill: string;
  strong: string;
}

const tint = (lightFill: string, darkFill: string, strong: string): Record<Scheme, Tint> => ({
  light: { fill: lightFill, strong },
  dark: { fill: darkFill, strong },
});

export const TINTS = {
  green: tint('#CDEDD8', '#164430', '#30A46C'),
  lime: tint('#E2F0BD', '#34420F', '#7FA81E'),
  yellow: tint('#FAEDB0', '#4A3D08', '#C99A06'),
  orange: tint('#FFDDB8', '#5A2F08', '#F76808'),
  red: tint('#FFD4D4', '#571C20', '#E5484D'),
  pink: tint('#FBD7EC', '#531C3E', '#D6409F'),
  purple: tint('#E6D8FA', '#3B2463', '#8E4EC6'),
  blue: tint('#D0E6FF', '#12345E', '#0080E6'),
  teal: tint('#C7ECE8', '#0C423E', '#12A594'),
};

export type TintName = keyof typeof TINTS;
export const TINT_NAMES = Object.keys(TINTS) as TintName[];
