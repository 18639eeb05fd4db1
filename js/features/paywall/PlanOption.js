import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {strings} from './strings';

export function PlanOption({product, isSelected, isCurrent, onPress}) {
  const styles = useStyles();
  const {name, period} = strings.plans[product.productId];
  const caption = isCurrent
    ? strings.currentPlan
    : product.trialLengthText && strings.freeTrial(product.trialLengthText);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selected]}>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
      <View style={styles.texts}>
        <View>
          <AppText weight="semibold" color={color}>
            {name}
          </AppText>
          {caption && (
            <AppText variant="caption" color={isSelected ? color : 'onSurfaceVariant'}>
              {caption}
            </AppText>
          )}
        </View>
        <AppText variant="heading" color={color} style={styles.price}>
          {strings.price(product.localizedPrice, period)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryContainer},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  price: {maxWidth: '100%'},
}));
