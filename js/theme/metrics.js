export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const RADIUS = {tile: 12, card: 16, sheet: 24, pill: 999};
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 640;
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const ANIMATION_DURATION_MS = 180;
