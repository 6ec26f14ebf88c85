import { DefaultTheme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { MD3LightTheme } from 'react-native-paper';

export const colors = {
  surface: '#FFFFFF',
  translucentSurface: 'rgba(255, 255, 255, 0.65)',
  transparent: 'transparent',
  backdrop: 'rgba(46, 58, 89, 0.5)',
  divider: '#E4E9F2',
  outline: '#8690A8',
  text: '#2E3A59',
  secondaryText: '#55617D',
  neutralTint: '#F1F3F9',
  primary: '#2563B8',
  primaryTint: '#E6EFFC',
  primaryPastel: '#8DB8EE',
  accent: '#B4304F',
  accentTint: '#FFEBEF',
  success: '#1B6E43',
  successTint: '#E1F5E8',
  warning: '#8A5200',
  warningTint: '#FFF2DB',
  error: '#B3261E',
  errorTint: '#FDECEA',
};

export const backgroundGradient = ['#FFD9E0', '#ECE9FB', '#D9F5DF'];

/** A text colour with the container tint on which it reaches 4.5:1. */
export const tones = {
  neutral: { color: colors.secondaryText, tint: colors.neutralTint },
  primary: { color: colors.primary, tint: colors.primaryTint },
  accent: { color: colors.accent, tint: colors.accentTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  error: { color: colors.error, tint: colors.errorTint },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, photo: 12, row: 16, card: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, header: 56, tabBar: 64, fabClearance: 88 };

export const shadow = { boxShadow: '0 4px 16px rgba(46, 58, 89, 0.08)' };

// Each weight is its own family, so styles never set `fontWeight`.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  brand: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

const toPaperFont = (font) => ({ letterSpacing: 0, ...font, fontWeight: 'normal' });

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryPastel,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: mapValues(MD3LightTheme.colors.elevation, () => colors.surface),
  },
  fonts: {
    ...mapValues(MD3LightTheme.fonts, (font) =>
      toPaperFont({ ...font, fontFamily: fonts.regular, letterSpacing: 0 }),
    ),
    headlineSmall: toPaperFont(typography.title),
    labelLarge: toPaperFont(typography.heading),
    bodyMedium: toPaperFont(typography.body),
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: backgroundGradient[1],
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  },
  fonts: mapValues(DefaultTheme.fonts, () => ({ fontFamily: fonts.medium, fontWeight: 'normal' })),
};
