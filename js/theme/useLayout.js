import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SPACING, WIDE_LAYOUT_MIN_WIDTH} from './metrics';
import {useTheme} from './ThemeProvider';

// Below this content width per unit of text scale, a label and its value no longer fit side by side.
const MIN_ROW_WIDTH = 215;
const MIN_REGULAR_HEIGHT = 600;

export function isNarrowWidth(width, totalScale) {
  return width / totalScale < MIN_ROW_WIDTH;
}

/** Returns the usable screen size in dp and the layout classes that follow from it. */
export function useLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {totalScale} = useTheme();
  const width = frame.width - insets.left - insets.right;
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  return {
    width,
    height: frame.height,
    contentWidth,
    bottomPadding: Math.max(insets.bottom, SPACING.lg),
    isWide: frame.width >= WIDE_LAYOUT_MIN_WIDTH,
    isShort: frame.height < MIN_REGULAR_HEIGHT,
    isNarrow: isNarrowWidth(contentWidth, totalScale),
  };
}
