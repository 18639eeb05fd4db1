import {DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {FONT_FAMILIES} from './typography';

const PAPER_FONTS = configureFonts({
  config: {fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0},
});

export function createPaperTheme(palette) {
  const raisedSurface = palette.isDark ? palette.surfaceVariant : palette.surface;
  return {
    ...(palette.isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: PAPER_FONTS,
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.primaryContainer,
      onTertiaryContainer: palette.onPrimaryContainer,
      onBackground: palette.onSurface,
      onError: palette.surface,
      onErrorContainer: palette.error,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      scrim: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
  };
}

export function createNavigationTheme(palette) {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
  };
}
