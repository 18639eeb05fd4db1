import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../../theme/typography';
import {strings} from './strings';

/** The chips of `systems`, of which the first is the current one. */
export const QuickSwitch = memo(function SystemChips({systems, onSelect}) {
  const styles = useStyles();
  const [currentSystem] = systems;
  return (
    <View>
      {/* The key returns the scroll position to the first chip after a switch. */}
      <ScrollView
        key={currentSystem.id}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={strings.systems} style={styles.chips}>
          {systems.map(system => {
            const isSelected = system === currentSystem;
            return (
              <Touchable
                key={system.id}
                role="tab"
                aria-selected={isSelected}
                onPress={() => !isSelected && onSelect(system.id)}
                style={styles.target}>
                <View style={[styles.chip, isSelected && styles.selectedChip]}>
                  <AppText
                    weight="medium"
                    color={isSelected ? 'onPrimary' : 'onSurface'}
                    maxScale={MAX_FIXED_TEXT_SCALE}>
                    {system.name}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  chips: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
  target: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
  chip: {paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.pill, backgroundColor: palette.surfaceVariant},
  selectedChip: {backgroundColor: palette.primary},
}));
