import {useCallback, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../../theme/metrics';
import {buildSteps} from './buildSteps';
import {findScrollTargetSteps, getScrollOffset, isRangeVisible} from './scrollPlan';

// The viewport has its final height only after the result card has animated.
const SCROLL_DELAY_MS = ANIMATION_DURATION_MS + 60;

/** Returns the props and refs that `scheduleScroll` needs to bring steps into view. */
export function useStepScrolling() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const stepViewsRef = useRef(new Map());
  const viewportRef = useRef({offset: 0, height: 0});
  const isMotionReduced = useReducedMotion();

  const registerStepView = useCallback((stepId, view) => {
    stepViewsRef.current.set(stepId, view);
  }, []);

  function measureView(view) {
    return new Promise(resolve =>
      view.measureLayout(contentRef.current, (left, top, width, height) => resolve({top, bottom: top + height})),
    );
  }

  async function scrollToSteps(steps) {
    // A step in a collapsed section has no view.
    const ranges = await Promise.all(steps.flatMap(step => stepViewsRef.current.get(step.id) ?? []).map(measureView));
    const range = ranges.length > 0 && {top: ranges[0].top, bottom: ranges.at(-1).bottom};
    if (range && !isRangeVisible(range, viewportRef.current)) {
      scrollViewRef.current?.scrollTo({y: getScrollOffset(range, viewportRef.current), animated: !isMotionReduced});
    }
  }

  /** `scrollTarget` is `{inputId}` or `{answeredInputId}`. Returns a function that cancels the scroll. */
  function scheduleScroll(finding, scrollTarget) {
    const timeoutId = setTimeout(
      () => scrollToSteps(findScrollTargetSteps(buildSteps(finding), scrollTarget)),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onLayout: ({nativeEvent}) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: ({nativeEvent}) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
  return {scrollViewProps, contentRef, registerStepView, scheduleScroll};
}
