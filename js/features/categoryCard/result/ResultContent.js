import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {BUTTON_HEIGHT} from '../../../theme/metrics';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {NextStep} from './NextStep';
import {PromptStrip} from './PromptStrip';
import {ResultActions, useResultActions} from './ResultActions';
import {ResultHeadline} from './ResultHeadline';

/** Reserves the buttons' height, and mounts them after the category has painted. */
const DeferredActions = memo(function Actions() {
  const actionProps = useResultActions();
  const isMounted = useDeferredValue(true, false);
  return <View style={styles.actions}>{isMounted && <ResultActions {...actionProps} showsSave />}</View>;
});

/** The rows of the result card. `isCompact` and `clampedLineCount` come from `planCardLayout`. */
export function ResultContent({isCompact = false, clampedLineCount, hidesNextStep, onExpand}) {
  const {summary, prompt} = useCardState(state => state.result);
  const isCopied = useCardState(state => state.draft.isCopied);
  const {openWhySheet} = useCardActions();
  // The next step of a dimmed summary may not apply to the value being typed.
  const showsNextStep = summary && !summary.isDimmed && !hidesNextStep && !(isCompact && isCopied);
  return (
    <>
      <ResultHeadline isCompact={isCompact} onExpand={onExpand} />
      {showsNextStep && (
        <NextStep text={summary.nextStep} clampedLineCount={clampedLineCount} onShowAll={openWhySheet} />
      )}
      {summary && prompt && !isCompact && <PromptStrip prompt={prompt} />}
      {summary && (isCopied || !isCompact) && <DeferredActions />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {minHeight: BUTTON_HEIGHT},
});
