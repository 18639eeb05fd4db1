import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../theme/ThemeProvider';

/** A decorative Material Design icon. `color` is a palette key. */
export const Icon = memo(function IconGlyph({name, size = 24, color = 'onSurface', style}) {
  const {palette} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
});
