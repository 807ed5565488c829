/** Design tokens. This file imports nothing, because the PDF is drawn from it outside React Native. */

const light = {
  background: '#F2F5F1',
  card: '#FAFDF9',
  alt: '#EEF4EF',
  sheet: '#F2F5F1',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(22, 33, 28, 0.07)',
  border: '#DDE5DE',
  outline: '#7C8B83',
  stale: '#E6E8E6',
  gradientFrom: '#D9E9DE',
  gradientTo: '#F6EEDF',

  text: '#16211C',
  secondary: '#3C4A43',
  muted: '#56655D',

  accent: '#3D6B5A',
  accentTint: '#DFEBE3',
  onAccent: '#FFFFFF',
  feeding: '#8A5718',
  feedingTint: '#F6ECDC',
  feedingBar: '#B98447',
  warning: '#8A5718',
  warningTint: '#F6ECDC',
  sleep: '#4A529B',
  sleepTint: '#E8E9F6',
  vitals: '#1C677D',
  vitalsTint: '#DFEEF2',
  alert: '#B0281E',
  alertTint: '#FBE9E6',

  deep: '#2B3170',
  light: '#6B74C0',
  rem: '#B7BCE8',
  awake: '#F6E3C3',
  awakeOutline: '#8A5718',

  grid: '#DDE5DE',
  hatching: '#8E9A93',
  diarySleep: '#858DCE',
  vitalRange: '#A3C9D4',
  band: '#D3E7EC',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#0D1210',
  card: '#131A17',
  alt: '#1B2A24',
  sheet: '#1B2A24',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  border: '#24332B',
  outline: '#66786E',
  stale: '#1E201F',
  gradientFrom: '#1C372B',
  gradientTo: '#27241A',

  text: '#F1F6F2',
  secondary: '#C7D3CC',
  muted: '#9AABA1',

  accent: '#74C69D',
  accentTint: '#1E382C',
  onAccent: '#0D1210',
  feeding: '#E3B377',
  feedingTint: '#32291B',
  feedingBar: '#C18F54',
  warning: '#E3B377',
  warningTint: '#32291B',
  sleep: '#AAB1F2',
  sleepTint: '#23263F',
  vitals: '#74C3DA',
  vitalsTint: '#162F37',
  alert: '#FF9A8D',
  alertTint: '#3A1B18',

  deep: '#5A64C4',
  light: '#929AE8',
  rem: '#D3D7FA',
  awake: '#E3B377',
  awakeOutline: '#E3B377',

  grid: '#24332B',
  hatching: '#66786E',
  diarySleep: '#929AE8',
  vitalRange: '#35687A',
  band: '#162F37',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

export const printPalette: Palette = {
  ...light,
  background: '#FFFFFF',
  card: '#FFFFFF',
  grid: '#E3E8E4',
};

/** A subject's colour. Each has a tint, on which it stays readable. */
export type Tone = 'accent' | 'feeding' | 'warning' | 'sleep' | 'vitals' | 'alert';

export const tintOf = (tone: Tone) => `${tone}Tint` as const;

export const space = {
  xs: 6,
  sm: 10,
  md: 14,
  lg: 18,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radius = { sm: 12, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const size = {
  control: 52,
  touch: 44,
  tabBar: 74,
  tabBarMargin: 12,
  /** On a tablet or a desktop browser, content stays a phone-like column. */
  column: 560,
} as const;
