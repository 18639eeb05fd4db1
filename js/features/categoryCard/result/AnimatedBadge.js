import {memo} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RiskBadge} from '../../../components/RiskBadge';
import {ANIMATION_DURATION_MS} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeProvider';

/** A RiskBadge whose fill animates. `withTiming` follows the Reduce Motion setting. */
export const AnimatedBadge = memo(function Badge({riskLevel = 'neutral', ...badgeProps}) {
  const {fill} = useTheme().palette.risk[riskLevel];
  const fillStyle = useAnimatedStyle(() => ({backgroundColor: withTiming(fill, {duration: ANIMATION_DURATION_MS})}));
  return <RiskBadge riskLevel={riskLevel} Container={Animated.View} style={fillStyle} {...badgeProps} />;
});
