import {ScrollView, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Card} from './Card';
import {Illustration} from './illustrations/Illustration';

const ILLUSTRATION_WIDTH = 176;
const MIN_CELL_WIDTH = 76;

function DefinitionTable({rows}) {
  const styles = useStyles();
  const cellStyle = [styles.cell, {width: MIN_CELL_WIDTH * useTheme().totalScale}];
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="caption"
              weight={rowIndex === 0 || columnIndex === 0 ? 'semibold' : 'regular'}
              style={cellStyle}>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

export function DefinitionCard({definition}) {
  return (
    <Card>
      <AppText role="heading" aria-level={3} weight="semibold">
        {definition.term}
      </AppText>
      {definition.illustrationId && (
        <Illustration illustrationId={definition.illustrationId} width={ILLUSTRATION_WIDTH} />
      )}
      <AppText color="onSurfaceVariant">{definition.body}</AppText>
      {definition.table && <DefinitionTable rows={definition.table} />}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  table: {flexGrow: 1, flexDirection: 'column'},
  row: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.surfaceVariant},
  cell: {flexGrow: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs},
}));
