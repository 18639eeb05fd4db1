import {StyleSheet} from 'react-native';
import {PillButton} from '../../../components/PillButton';
import {TextButton} from '../../../components/TextButton';
import {formatFindingName} from '../../../engine/formatExamImpression';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';

/** The end of the form: "Add" for a single finding, whose card has no tab row, and otherwise "Remove". */
export function FindingActions() {
  const system = useCardState(state => state.system);
  const findingNumber = useCardState(state => state.finding.number);
  const hasSeveralFindings = useCardState(state => state.draftResult.findings.length > 1);
  const canAddFinding = useCardState(state => state.canAddFinding);
  const {addFinding, removeFinding} = useCardActions();
  if (hasSeveralFindings) {
    const label = strings.removeFinding(formatFindingName(system, findingNumber));
    return <TextButton label={label} color="error" onPress={removeFinding} />;
  }
  return (
    canAddFinding && (
      <PillButton
        label={strings.addFinding(system.findings.noun)}
        icon="plus"
        variant="secondary"
        onPress={addFinding}
        style={styles.centered}
      />
    )
  );
}

const styles = StyleSheet.create({
  centered: {alignSelf: 'center'},
});
