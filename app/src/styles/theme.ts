import {DefaultTheme, type Theme} from '@react-navigation/native';
import {MD3LightTheme, configureFonts, type MD3Theme} from 'react-native-paper';
import {colors} from './colors';
import {radius} from './metrics';
import {fonts} from './type';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.control,
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.textStrong,
    onSurfaceVariant: colors.textMuted,
    outline: colors.fieldBorder,
    outlineVariant: colors.line,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

const font = (fontFamily: string) => ({
  fontFamily,
  fontWeight: 'normal' as const,
});

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.mint,
    card: colors.surface,
    text: colors.textStrong,
    border: colors.line,
    notification: colors.danger,
  },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.medium),
    bold: font(fonts.semiBold),
    heavy: font(fonts.bold),
  },
};
