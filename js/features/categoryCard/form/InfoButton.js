import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SPACING} from '../../../theme/metrics';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';

export function hasHelp(input) {
  return Boolean(input.helpText || input.helpNotes || input.definitionIds);
}

/** Renders nothing when none of `inputs` has help. */
export function InfoButton({title, inputs}) {
  const {openHelpSheet} = useCardActions();
  return (
    inputs.some(hasHelp) && (
      <IconButton
        icon="information-outline"
        size={20}
        color="onSurfaceVariant"
        label={strings.aboutInput(title)}
        onPress={() => openHelpSheet({title, inputs})}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -SPACING.md},
});
