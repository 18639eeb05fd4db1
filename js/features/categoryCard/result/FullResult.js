import {TextButton} from '../../../components/TextButton';
import {strings} from '../strings';
import {Prompt} from './Prompt';
import {ResultActions} from './ResultActions';
import {ResultSummary} from './ResultSummary';

/** `nextStep` is an element. It is left out while the summary is dimmed, since it may not apply. */
export function FullResult({summary, prompt, actions, nextStep}) {
  return (
    <>
      <ResultSummary summary={summary}>
        {!summary.isDimmed && <TextButton label={strings.why} onPress={actions.openWhySheet} />}
      </ResultSummary>
      {!summary.isDimmed && nextStep}
      {prompt && <Prompt prompt={prompt} onPress={actions.followPrompt} />}
      <ResultActions actions={actions} showsSave />
    </>
  );
}
