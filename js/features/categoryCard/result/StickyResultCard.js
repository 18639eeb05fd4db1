import {Keyboard, View} from 'react-native';
import {KeyboardStickyView, useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {LARGE_BADGE_SIZE} from '../../../components/RiskBadge';
import {ANIMATION_DURATION_MS, RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/ThemeProvider';
import {useLayout} from '../../../theme/useLayout';
import {strings} from '../strings';
import {CARD_GAP, CARD_TOP_PADDING, planNextStepLineCount} from './cardLayout';
import {CompactResult} from './CompactResult';
import {FullResult} from './FullResult';
import {ClampedNextStep} from './NextStep';
import {PromptRow} from './PromptRow';

function CardContent({result, actions}) {
  const {summary, prompt} = result;
  const layout = useLayout();
  const {totalScale} = useTheme();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  if (!summary) {
    return <PromptRow prompt={prompt} actions={actions} isCompact={isKeyboardOpen} />;
  }
  const lineCount = planNextStepLineCount(result, layout, totalScale);
  if (isKeyboardOpen || lineCount === undefined) {
    const expandCard = lineCount === undefined ? actions.openWhySheet : Keyboard.dismiss;
    return <CompactResult summary={summary} prompt={prompt} actions={actions} onExpand={expandCard} />;
  }
  const nextStep = (
    <ClampedNextStep text={summary.nextStep} availableLineCount={lineCount} onShowAll={actions.openWhySheet} />
  );
  return <FullResult summary={summary} prompt={prompt} actions={actions} nextStep={nextStep} />;
}

/** The content changes in the frame of the answer; the card's height then follows it. */
export function StickyResultCard(contentProps) {
  const styles = useStyles();
  const {bottomPadding} = useLayout();
  const height = useSharedValue(CARD_TOP_PADDING + LARGE_BADGE_SIZE + bottomPadding);
  const heightStyle = useAnimatedStyle(() => ({height: height.get()}));
  const followContentHeight = ({nativeEvent}) =>
    height.set(withTiming(nativeEvent.layout.height, {duration: ANIMATION_DURATION_MS}));
  return (
    <KeyboardStickyView offset={{opened: bottomPadding - CARD_GAP}}>
      <Animated.View style={[styles.surface, heightStyle]}>
        <View
          role="region"
          aria-label={strings.result}
          onLayout={followContentHeight}
          style={[styles.content, {paddingBottom: bottomPadding}]}>
          <CardContent {...contentProps} />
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
