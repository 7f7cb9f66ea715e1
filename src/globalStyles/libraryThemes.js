import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';

import { colors } from './colors';
import { fonts } from './typography';

const paperFonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, { fontWeight, ...font }]) => [
    variant,
    { ...font, letterSpacing: 0, fontFamily: fontWeight === '500' ? fonts.medium : fonts.regular },
  ])
);

export const paperTheme = {
  ...MD3LightTheme,
  fonts: paperFonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.inputOutline,
    error: colors.error,
    backdrop: colors.backdrop,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.selectedTint,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.primary,
  },
  fonts: {
    regular: { fontFamily: fonts.regular },
    medium: { fontFamily: fonts.medium },
    bold: { fontFamily: fonts.semiBold },
    heavy: { fontFamily: fonts.semiBold },
  },
};
