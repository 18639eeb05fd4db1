import {StyleSheet, View} from 'react-native';
import {IllustrationTile} from './IllustrationTile';
import {TextTile} from './TextTile';
import {GRID_GAP, TILE_GAP} from './tileLayout';

/** Draws a `useTileLayout` result. `children` follow the last text tile. */
export function OptionTiles({label, layout, tileRole, isSelected, onSelect, children}) {
  const {gridOptions, gridTileWidth, wrappedOptions, rowCount} = layout;
  const getControlProps = option => ({
    option,
    role: tileRole,
    isSelected: isSelected?.(option),
    onPress: () => onSelect(option),
  });
  return (
    <View role={tileRole === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {gridOptions.length > 0 && (
        <View style={styles.grid}>
          {gridOptions.map(option => (
            <IllustrationTile key={option.label} {...getControlProps(option)} width={gridTileWidth} />
          ))}
        </View>
      )}
      {wrappedOptions.length > 0 && (
        <View style={styles.wrapped}>
          {wrappedOptions.map(option => (
            <TextTile key={option.label} {...getControlProps(option)} isStretched={rowCount > 1} />
          ))}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: TILE_GAP},
  // The negative margin keeps pixel rounding from wrapping the last column.
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, marginRight: -1},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
