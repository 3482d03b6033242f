import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const dark = {
  ground: '#0E1114',
  panel: '#171B20',
  raised: '#242B33',
  well: '#0B0D10',
  line: '#2D353E',
  edge: '#6B7785',
  text: '#E9EDF1',
  muted: '#A3AEBA',
  accent: '#62BAF2',
  accentTint: '#14303F',
  onAccent: '#06202F',
  warning: '#F3B94D',
  warningTint: '#34280F',
  danger: '#FF9188',
  dangerTint: '#3B1816',
  band: 'rgba(163, 174, 186, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const light: typeof dark = {
  ground: '#E6E9EC',
  panel: '#F7F8F9',
  raised: '#E0E4E9',
  well: '#FFFFFF',
  line: '#CDD3D9',
  edge: '#76818D',
  text: '#14191E',
  muted: '#4A5561',
  accent: '#0A5C98',
  accentTint: '#DAE9F6',
  onAccent: '#FFFFFF',
  warning: '#744600',
  warningTint: '#FCEBC7',
  danger: '#A81F17',
  dangerTint: '#FBE3E0',
  band: 'rgba(74, 85, 97, 0.16)',
  scrim: 'rgba(14, 17, 20, 0.55)',
};

type Colours = typeof dark;

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'warning' | 'danger';

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const RADIUS = 4;

/** [dp] The least that a gloved finger needs. */
export const TOUCH = 48;

export const FONT_FILES = {
  'Inter-Regular': require('@/assets/fonts/Inter-Regular.ttf') as number,
  'Inter-SemiBold': require('@/assets/fonts/Inter-SemiBold.ttf') as number,
};

/** Set once at the root, so that not every piece of text listens to the device itself. */
export const DarkContext = createContext(true);

export const useColours = (): Colours => (use(DarkContext) ? dark : light);

/** A hook for styles that depend on the theme. Both sheets are made once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colours: Colours) => Styles,
) {
  const sheets = { dark: StyleSheet.create(make(dark)), light: StyleSheet.create(make(light)) };
  return function useStyles(): Styles {
    return use(DarkContext) ? sheets.dark : sheets.light;
  };
}
