import {createContext, useContext, useMemo} from 'react';
import {StatusBar, StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createTextStyleCache} from './createTextStyleCache';
import {createPaperTheme} from './libraryThemes';
import {DARK_PALETTE, LIGHT_PALETTE} from './palettes';
import {MAX_TOTAL_SCALE} from './typography';

const ThemeContext = createContext();

export function ThemeProvider({themeName, textScale, children}) {
  const systemScheme = useColorScheme();
  const {fontScale} = useWindowDimensions();
  const palette = (themeName === 'system' ? systemScheme : themeName) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const theme = useMemo(() => {
    const totalScale = Math.min(textScale * fontScale, MAX_TOTAL_SCALE);
    return {palette, totalScale, getTextStyle: createTextStyleCache({palette, textScale, totalScale})};
  }, [palette, textScale, fontScale]);
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

/** Returns `{palette, totalScale, getTextStyle}`. `totalScale` includes the system font scale. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `defineStyles(palette)` for the palette in use. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(defineStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().palette.isDark ? darkStyles : lightStyles;
  };
}
