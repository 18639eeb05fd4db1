import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {MAX_COMPACT_TEXT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';

const MAX_TITLE_LENGTH = 3;

function getTextVariant(size, text) {
  if (size === 'large') {
    return text.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
  }
  return 'body';
}

/**
 * A category code on its risk color, or an ellipsis without `text`. `size` is 'small', 'medium' or 'large'.
 * `background` is an element that replaces the fill.
 */
export function RiskBadge({text, riskLevel, size = 'small', background, style, ...viewProps}) {
  const colors = useTheme().palette.risk[riskLevel ?? 'neutral'];
  return (
    <View
      style={[styles.badge, styles[size], background ? styles.clipped : {backgroundColor: colors.fill}, style]}
      {...viewProps}>
      {background}
      {text ? (
        <AppText
          variant={getTextVariant(size, text)}
          weight="bold"
          maxScale={MAX_COMPACT_TEXT_SCALE}
          style={{color: colors.text}}>
          {text}
        </AppText>
      ) : (
        <Icon name="dots-horizontal" color="onSurfaceVariant" />
      )}
    </View>
  );
}

export const LARGE_BADGE_SIZE = 56;

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm},
  clipped: {overflow: 'hidden'},
  small: {minWidth: 44, minHeight: 32, borderRadius: 10},
  medium: {minWidth: 44, minHeight: 44, borderRadius: RADIUS.tile},
  large: {minWidth: LARGE_BADGE_SIZE, minHeight: LARGE_BADGE_SIZE, borderRadius: RADIUS.card},
});
