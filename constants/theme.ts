// Every colour and measure of the look. LOOK.md says what each is for.

export const ACCENTS = ['blue', 'green', 'orange', 'purple'] as const;
export type Accent = (typeof ACCENTS)[number];
export type Scheme = 'light' | 'dark';
export type ThemeChoice = Scheme | 'system' | Accent;

const light = {
  canvas: '#F2F2F2',
  header: '#FFFFFF',
  card: '#F8F8F8',
  floating: '#FFFFFF',
  text: '#171717',
  quiet: '#595959',
  input: '#E8E8E8',
  line: '#D9D9D9',
  neutral: '#E2E2E2',
  neutralPressed: '#CFCFCF',
  action: '#D6EAFF',
  actionPressed: '#B7D9F8',
  confirm: '#CDEDD8',
  confirmPressed: '#A9DDBB',
  danger: '#FFDCDC',
  dangerPressed: '#F9BFBF',
  current: '#FFCCA7',
  currentPressed: '#FFB381',
  link: '#0A58B0',
  error: '#B01E24',
  on: '#18794E',
  progress: '#F76808',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  canvas: '#070707',
  header: '#121212',
  card: '#181818',
  floating: '#2B2B2B',
  text: '#FFFFFF',
  quiet: '#ABABAB',
  input: '#282828',
  line: '#303030',
  neutral: '#343434',
  neutralPressed: '#484848',
  action: '#102A4C',
  actionPressed: '#17427A',
  confirm: '#164430',
  confirmPressed: '#1E5E41',
  danger: '#481A1D',
  dangerPressed: '#6B2127',
  current: '#5F2A06',
  currentPressed: '#833A08',
  link: '#7DBBFF',
  error: '#FF9592',
  on: '#4CC38A',
  progress: '#F76808',
};

type Tint = [canvas: string, header: string, input: string, action: string, actionPressed: string];

const TINTS: Record<Accent, Record<Scheme, Tint>> = {
  blue: {
    light: ['#E9F2FC', '#D9EAFC', '#DAE6F3', '#BFDDFC', '#9CC9F7'],
    dark: ['#060D18', '#0C1B30', '#1B293C', '#153A6B', '#1C4F94'],
  },
  green: {
    light: ['#EBF5EE', '#F5FCF7', '#DCE9E0', '#B9E4D6', '#94D4BF'],
    dark: ['#06110B', '#0C2117', '#1B2D23', '#0C4440', '#115C56'],
  },
  orange: {
    light: ['#FCF2E8', '#FFE8D4', '#F1E4D6', '#FFDDB0', '#FFC982'],
    dark: ['#140B04', '#281608', '#33261A', '#553410', '#734715'],
  },
  purple: {
    light: ['#F3EEFA', '#EADFFA', '#E7E0F1', '#DECBFA', '#CBB0F5'],
    dark: ['#0E0817', '#1D1130', '#2A2139', '#3E2469', '#543190'],
  },
};

export function paletteOf(scheme: Scheme, accent?: Accent): Palette {
  const base = scheme === 'light' ? light : dark;
  if (!accent) return base;
  const [canvas, header, input, action, actionPressed] = TINTS[accent][scheme];
  return { ...base, canvas, header, input, action, actionPressed };
}

export const BACKDROP = 'rgba(0, 0, 0, 0.5)';
export const PAPER = '#FFFFFF';
export const PAPER_HINT = '#737373';

export const SWATCHES = {
  Black: '#171717',
  Red: '#E5484D',
  Orange: '#F76808',
  Yellow: '#F5D90A',
  Green: '#30A46C',
  Blue: '#0091FF',
  Purple: '#8E4EC6',
  Pink: '#E93D82',
  Brown: '#8D5A3A',
  Grey: '#8F8F8F',
  White: '#FFFFFF',
};

export const SPACE = { hair: 4, tight: 7, gap: 10, inset: 13, section: 18, page: 24 } as const;
export const RADIUS = {
  thumbnail: 5,
  tile: 8,
  control: 9,
  chip: 12,
  card: 16,
  round: 999,
} as const;
export const FONT = { regular: 'Inter-Medium', bold: 'Inter-Bold' } as const;
export const FONT_SIZE = { small: 13, body: 15, large: 18, heading: 23 } as const;
export const LINE_HEIGHT = 1.4;
export const TOUCH = 44;
/** Forms and text stop growing here on tablets. */
export const READING_WIDTH = 720;
export const SPRING = { damping: 40, stiffness: 420, mass: 0.8, overshootClamping: true } as const;
