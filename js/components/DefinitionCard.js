import {ScrollView, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Card} from './Card';
import {Illustration} from './illustrations/Illustration';

const ILLUSTRATION_WIDTH = 132;
const ROW_HEADER_WIDTH = 84;
const CELL_WIDTH = 68;
const MIN_BODY_WIDTH = 170;

function DefinitionTable({rows}) {
  const styles = useStyles();
  const {totalScale} = useTheme();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="caption"
              weight={rowIndex === 0 || columnIndex === 0 ? 'semibold' : 'regular'}
              style={[styles.cell, {width: (columnIndex === 0 ? ROW_HEADER_WIDTH : CELL_WIDTH) * totalScale}]}>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

export function DefinitionCard({definition}) {
  const styles = useStyles();
  const bodyStyle = [styles.body, {flexBasis: MIN_BODY_WIDTH * useTheme().totalScale}];
  return (
    <Card>
      <AppText role="heading" aria-level={3} weight="semibold">
        {definition.term}
      </AppText>
      <View style={styles.content}>
        {definition.illustrationId && (
          <Illustration illustrationId={definition.illustrationId} width={ILLUSTRATION_WIDTH} />
        )}
        <AppText color="onSurfaceVariant" style={bodyStyle}>
          {definition.body}
        </AppText>
      </View>
      {definition.table && <DefinitionTable rows={definition.table} />}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  content: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  body: {flexGrow: 1, flexShrink: 1},
  table: {flexGrow: 1, flexDirection: 'column'},
  row: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.surfaceVariant},
  cell: {flexGrow: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm},
}));
