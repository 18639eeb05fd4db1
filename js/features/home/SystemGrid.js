import {View} from 'react-native';
import {AppText, Caption} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {strings} from '../../components/strings';
import {Touchable} from '../../components/Touchable';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/ThemeProvider';
import {useLayout} from '../../theme/useLayout';

// The content width per unit of text scale at which the longest system name fits half a row.
const MIN_TWO_COLUMN_WIDTH = 250;

function SystemCard({system, isFullWidth, onPress}) {
  const styles = useStyles();
  const subtitle = system.isAvailable ? system.scope : strings.contentUnavailable;
  return (
    <Touchable
      aria-label={`${system.name}, ${subtitle}, ${system.contentVersion}`}
      disabled={!system.isAvailable}
      onPress={onPress}
      style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <IconTile organIconId={system.iconId} icon="alert-circle-outline" />
      <View style={styles.texts}>
        <AppText variant="heading">{system.name}</AppText>
        <Caption color={system.isAvailable ? 'onSurfaceVariant' : 'error'}>
          {isFullWidth ? `${subtitle} · ${system.contentVersion}` : subtitle}
        </Caption>
      </View>
      {!isFullWidth && <Caption style={styles.version}>{system.contentVersion}</Caption>}
    </Touchable>
  );
}

export function SystemGrid({systems, onOpen}) {
  const styles = useStyles();
  const isSingleColumn = useLayout().contentWidth / useTheme().totalScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={styles.grid}>
      {systems.map(system => (
        <SystemCard key={system.id} system={system} isFullWidth={isSingleColumn} onPress={() => onOpen(system)} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 10,
    padding: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  fullWidthCard: {flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  version: {position: 'absolute', top: SPACING.md, right: 14},
  texts: {flexShrink: 1},
}));
