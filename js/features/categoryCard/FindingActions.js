import {StyleSheet, View} from 'react-native';
import {PillButton} from '../../components/PillButton';
import {TextButton} from '../../components/TextButton';
import {formatFindingName} from '../../engine/formatExamImpression';
import {strings} from './strings';

/** The end of the form: "Add" for a single finding, whose card has no tab row, and otherwise "Remove". */
export function FindingActions({system, finding, findingCount, onAdd, onRemove}) {
  if (findingCount > 1) {
    return (
      <TextButton
        label={strings.removeFinding(formatFindingName(system, finding.number))}
        color="error"
        onPress={onRemove}
      />
    );
  }
  return (
    onAdd && (
      <View style={styles.centered}>
        <PillButton label={strings.addFinding(system.findings.noun)} icon="plus" variant="secondary" onPress={onAdd} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center'},
});
