import { DefaultTheme, type Theme as RouterTheme } from 'expo-router';
// Paper's Babel plugin knows neither types nor the MD3 themes, and bundles all of Paper for a name it lacks.
import { configureFonts, DefaultTheme as base } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { palettes } from '@/theme';
import { fonts } from '@/typography';
import type { Theme } from './useTheme';

export function paperTheme({ dark, colors }: Theme, reducedMotion: boolean): MD3Theme {
  return {
    ...base,
    dark,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      error: colors.alert,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.alt,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: palettes[dark ? 'light' : 'dark'].accent,
      elevation: { ...base.colors.elevation, level3: colors.sheet },
    },
  };
}

export const routerTheme = ({ dark, colors }: Theme): RouterTheme => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.alert,
  },
});
