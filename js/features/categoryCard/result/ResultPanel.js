import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {ScrollBody} from '../../../components/ScrollBody';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {FullResult} from './FullResult';
import {ImpressionPreview} from './ImpressionPreview';
import {NextStep} from './NextStep';
import {PromptRow} from './PromptRow';

/** The result beside the form on a wide screen. */
export function ResultPanel({system, draftResult, result: {summary, prompt}, actions}) {
  return (
    <ScrollBody style={styles.panel}>
      <Card role="region" aria-label={strings.result} style={styles.card}>
        {summary ? (
          <FullResult
            summary={summary}
            prompt={prompt}
            actions={actions}
            nextStep={<NextStep text={summary.nextStep} />}
          />
        ) : (
          <PromptRow prompt={prompt} actions={actions} />
        )}
      </Card>
      <ImpressionPreview system={system} draftResult={draftResult} onPress={actions.openDictation} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  panel: {paddingLeft: 0},
  card: {gap: SPACING.md},
});
