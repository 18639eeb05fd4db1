import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {useForm} from './FormContext';

export function hasHelp(input) {
  return Boolean(input.helpText || input.helpNotes || input.definitionIds);
}

/** Renders nothing when none of `inputs` has help. */
export function InfoButton({title, inputs}) {
  const {showHelp} = useForm();
  return (
    inputs.some(hasHelp) && (
      <IconButton
        icon="information-outline"
        size={20}
        color="onSurfaceVariant"
        label={strings.aboutInput(title)}
        onPress={() => showHelp({title, inputs})}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -SPACING.md},
});
