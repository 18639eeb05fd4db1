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
  const icon = <IconTile organIconId={system.iconId} icon="alert-circle-outline" />;
  const version = <Caption>{system.contentVersion}</Caption>;
  return (
    <Touchable
      aria-label={`${system.name}, ${subtitle}, ${system.contentVersion}`}
      disabled={!system.isAvailable}
      onPress={onPress}
      style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.top}>
        {icon}
        {!isFullWidth && version}
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{system.name}</AppText>
        <Caption color={system.isAvailable ? 'onSurfaceVariant' : 'error'}>
          {isFullWidth ? `${subtitle} · ${system.contentVersion}` : subtitle}
        </Caption>
      </View>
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
  top: {flexDirection: 'row', justifyContent: 'space-between'},
  texts: {flexShrink: 1},
}));
