/** Image brightness, from lightest to darkest. It does not follow the theme, because brightness is a clinical sign. */
export const PALETTE = {
  white: '#FFFFFF',
  gray100: '#E8ECEC',
  gray200: '#D0D6D6',
  gray300: '#B4BDBD',
  gray400: '#97A2A3',
  gray500: '#717C7D',
  gray600: '#535D5E',
  gray700: '#3C4546',
  gray800: '#282F30',
  gray900: '#171C1D',
  black: '#050707',
};
