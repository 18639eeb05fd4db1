import {memo, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RiskBadge} from '../../../components/RiskBadge';
import {ANIMATION_DURATION_MS} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';

const AnimatedFill = memo(function Fill({riskLevel}) {
  const {fill} = useTheme().palette.risk[riskLevel];
  const fillStyle = useAnimatedStyle(() => ({backgroundColor: withTiming(fill, {duration: ANIMATION_DURATION_MS})}));
  return <Animated.View style={[StyleSheet.absoluteFill, fillStyle]} />;
});

/** A RiskBadge whose fill starts to animate once its text has painted. `withTiming` follows the Reduce Motion setting. */
export const AnimatedBadge = memo(function Badge({riskLevel = 'neutral', ...badgeProps}) {
  const fillRiskLevel = useDeferredValue(riskLevel);
  return (
    <RiskBadge
      aria-hidden
      riskLevel={riskLevel}
      background={<AnimatedFill riskLevel={fillRiskLevel} />}
      {...badgeProps}
    />
  );
});
