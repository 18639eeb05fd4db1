import {View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_COMPACT_TEXT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `segments` is an array of `{value, label}`. */
export function SegmentedControl({label, segments, selectedValue, onSelect}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              weight="medium"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              maxScale={MAX_COMPACT_TEXT_SCALE}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: palette.surfaceVariant},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryContainer},
}));
