import {Keyboard, View} from 'react-native';
import {KeyboardStickyView, useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {LARGE_BADGE_SIZE} from '../../../components/RiskBadge';
import {ANIMATION_DURATION_MS, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/ThemeProvider';
import {useLayout} from '../../../theme/useLayout';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {CARD_GAP, CARD_TOP_PADDING, planCardLayout} from './cardLayout';
import {ResultContent} from './ResultContent';

function CardContent() {
  const result = useCardState(state => state.result);
  const {openWhySheet} = useCardActions();
  const layout = useLayout();
  const {totalScale} = useTheme();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  if (isKeyboardOpen) {
    return <ResultContent isCompact hidesNextStep onExpand={Keyboard.dismiss} />;
  }
  const plan = result.summary && planCardLayout(result, layout, totalScale);
  return <ResultContent {...plan} onExpand={openWhySheet} />;
}

/** The content changes in the frame of the answer; the card's height then follows it. */
export function StickyResultCard() {
  const styles = useStyles();
  const {bottomPadding} = useLayout();
  const height = useSharedValue(CARD_TOP_PADDING + LARGE_BADGE_SIZE + bottomPadding);
  const heightStyle = useAnimatedStyle(() => ({height: height.get()}));
  const animateToContentHeight = ({nativeEvent}) =>
    height.set(withTiming(nativeEvent.layout.height, {duration: ANIMATION_DURATION_MS}));
  return (
    <KeyboardStickyView offset={{opened: bottomPadding - CARD_GAP}}>
      <Animated.View style={[styles.surface, heightStyle]}>
        <View
          role="region"
          aria-label={strings.result}
          onLayout={animateToContentHeight}
          style={[styles.content, {paddingBottom: bottomPadding}]}>
          <CardContent />
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(palette => ({
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: CARD_GAP,
    paddingTop: CARD_TOP_PADDING,
    paddingHorizontal: SPACING.lg,
  },
  surface: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
    boxShadow: palette.isDark ? `0 -1px 0 ${palette.outlineVariant}` : `0 -4px 20px ${palette.shadow}`,
  },
}));
