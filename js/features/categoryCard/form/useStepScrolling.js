import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../../theme/metrics';
import {findStepsToReveal, getRevealOffset, isRangeVisible} from './scrollPlan';

// The viewport has its final height only after the result card has animated.
const SCROLL_DELAY_MS = ANIMATION_DURATION_MS + 60;

/** Scrolls the form each time `scrollTarget`, `{inputId}` or `{answeredInputId}`, changes. */
export function useStepScrolling(steps, scrollTarget) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const stepViewsRef = useRef(new Map());
  const viewportRef = useRef({offset: 0, height: 0});
  const isMotionReduced = useReducedMotion();

  const registerStepView = useCallback((stepId, view) => {
    stepViewsRef.current.set(stepId, view);
  }, []);

  const revealTarget = useEffectEvent(async () => {
    // A step in a collapsed section has no view.
    const views = (findStepsToReveal(steps, scrollTarget) ?? []).flatMap(
      step => stepViewsRef.current.get(step.id) ?? [],
    );
    const measureView = view =>
      new Promise(resolve =>
        view.measureLayout(contentRef.current, (left, top, width, height) => resolve({top, bottom: top + height})),
      );
    const ranges = await Promise.all(views.map(measureView));
    const range = ranges.length > 0 && {top: ranges[0].top, bottom: ranges.at(-1).bottom};
    if (range && !isRangeVisible(range, viewportRef.current)) {
      scrollViewRef.current?.scrollTo({y: getRevealOffset(range, viewportRef.current), animated: !isMotionReduced});
    }
  });

  useEffect(() => {
    const timeoutId = scrollTarget && setTimeout(() => revealTarget(), SCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [scrollTarget]);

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
  return {scrollViewProps, contentRef, registerStepView};
}
