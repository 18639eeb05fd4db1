import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {ScrollBody} from '../../../components/ScrollBody';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {ImpressionPreview} from './ImpressionPreview';
import {ResultContent} from './ResultContent';

/** The result beside the form on a wide screen. */
export function ResultPanel() {
  const {system, draftResult} = useCardState();
  const {openDictation} = useCardActions();
  return (
    <ScrollBody style={styles.panel}>
      <Card role="region" aria-label={strings.result}>
        <ResultContent />
      </Card>
      <ImpressionPreview system={system} draftResult={draftResult} onPress={openDictation} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  panel: {paddingLeft: 0},
});
