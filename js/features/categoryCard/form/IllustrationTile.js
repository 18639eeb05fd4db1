import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Illustration} from '../../../components/illustrations/Illustration';
import {RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {TileCaption, TileControl, usePointsText} from './TileControl';
import {GRID_TILE_PADDING} from './tileLayout';

const MAX_ILLUSTRATION_WIDTH = 90;

/** A cell of the grid, `width` dp wide. */
export function IllustrationTile({width, ...controlProps}) {
  const styles = useStyles();
  const {option, role, isSelected} = controlProps;
  const illustrationWidth = Math.min(width - 2 * (GRID_TILE_PADDING + 1), MAX_ILLUSTRATION_WIDTH);
  return (
    <TileControl
      {...controlProps}
      style={[styles.tile, illustrationWidth === MAX_ILLUSTRATION_WIDTH && styles.wideTile, {width}]}>
      <Illustration illustrationId={option.illustrationId} width={illustrationWidth} isInsideControl />
      <AppText
        variant="caption"
        weight="medium"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        style={styles.label}>
        {option.label}
      </AppText>
      <TileCaption text={usePointsText(option)} isSelected={isSelected} />
      {role === 'checkbox' && isSelected && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={14} color="onPrimary" />
        </View>
      )}
    </TileControl>
  );
}

const useStyles = createStylesHook(palette => ({
  tile: {paddingTop: GRID_TILE_PADDING, paddingBottom: 6},
  wideTile: {paddingTop: 6, paddingHorizontal: GRID_TILE_PADDING},
  label: {maxWidth: '100%', marginTop: SPACING.xs, marginBottom: 'auto', letterSpacing: -0.25, textAlign: 'center'},
  checkMark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
  },
}));
