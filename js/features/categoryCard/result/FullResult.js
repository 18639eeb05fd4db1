import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../../components/TextButton';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';
import {CARD_GAP} from './cardLayout';
import {NextStep} from './NextStep';
import {Prompt} from './Prompt';
import {ResultActions, useResultActions} from './ResultActions';
import {ResultSummary} from './ResultSummary';

/** Stays mounted, but hidden, without a `summary`: the last answer then only has to fill in its texts. */
export function FullResult({summary, prompt, clampedLineCount}) {
  const {openWhySheet, scrollToBlockingInput} = useCardActions();
  // The next step of a dimmed summary may not apply to the value being typed.
  const isCurrent = !summary?.isDimmed;
  return (
    <View style={summary ? styles.result : styles.hidden}>
      <ResultSummary {...summary}>
        {isCurrent && <TextButton label={strings.why} onPress={openWhySheet} />}
      </ResultSummary>
      {isCurrent && <NextStep text={summary?.nextStep} clampedLineCount={clampedLineCount} onShowAll={openWhySheet} />}
      {summary && prompt && <Prompt prompt={prompt} onPress={scrollToBlockingInput} />}
      <ResultActions {...useResultActions()} showsSave />
    </View>
  );
}

const styles = StyleSheet.create({
  result: {gap: CARD_GAP},
  hidden: {display: 'none'},
});
