import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../../theme/ThemeProvider';
import {useForm} from './FormContext';
import {OptionTile} from './OptionTile';
import {PICTURE_GAP, planTileLayout, TILE_GAP} from './tileLayout';

export function useTileLayout(options) {
  return planTileLayout(options, useForm().stepWidth, useTheme().totalScale);
}

/** Draws a `useTileLayout` result. `children` follow the last tile. */
export function OptionTiles({label, layout, tileRole, isSelected, onSelect, children}) {
  // Tiles that fill several rows are stretched to one right edge.
  const isStretched = layout.rowCount > 1;
  const renderTile = (option, gridWidth) => (
    <OptionTile
      key={option.label}
      option={option}
      role={tileRole}
      isSelected={isSelected?.(option)}
      gridWidth={gridWidth}
      isStretched={isStretched}
      onPress={() => onSelect(option)}
    />
  );
  return (
    <View role={tileRole === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {layout.gridOptions.length > 0 && (
        <View style={styles.grid}>{layout.gridOptions.map(option => renderTile(option, layout.gridTileWidth))}</View>
      )}
      {layout.wrappedOptions.length > 0 && (
        <View style={styles.wrapped}>
          {layout.wrappedOptions.map(option => renderTile(option))}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: TILE_GAP},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: PICTURE_GAP, marginRight: -1},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
