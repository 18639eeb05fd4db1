import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import organIcons from '../../assets/organIcons.json';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {Icon} from './Icon';

/** A tinted square with the organ icon `organIconId` if there is one, and otherwise the Material icon `icon`. */
export const IconTile = memo(function TintedIcon({organIconId, icon, size = 44}) {
  const styles = useStyles();
  const {palette} = useTheme();
  const organPaths = organIcons[organIconId];
  return (
    <View aria-hidden style={[styles.tile, {width: size, height: size, borderRadius: size * 0.27}]}>
      {organPaths ? (
        <Svg width={size * 0.72} height={size * 0.72} viewBox="0 0 48 48">
          {organPaths.map(path => (
            <Path key={path.d} {...path} fill={palette.primary} />
          ))}
        </Svg>
      ) : (
        <Icon name={icon} size={size * 0.55} color="primary" />
      )}
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  tile: {alignItems: 'center', justifyContent: 'center', backgroundColor: palette.primaryContainer},
}));
