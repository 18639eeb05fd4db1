import {memo} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/ThemeProvider';
import {areStepsEqual} from './buildSteps';
import {ChoiceStep} from './ChoiceStep';
import {DropdownStep} from './DropdownStep';
import {useForm} from './FormContext';
import {NumberStep} from './NumberStep';
import {SwitchesStep} from './SwitchesStep';
import {ToggleGroupStep} from './ToggleGroupStep';

const STEP_COMPONENTS = {
  choice: ChoiceStep,
  dropdown: DropdownStep,
  number: NumberStep,
  switches: SwitchesStep,
  toggleGroup: ToggleGroupStep,
};

function Step({step}) {
  const styles = useStyles();
  const {registerStepView} = useForm();
  const StepComponent = STEP_COMPONENTS[step.kind];
  return (
    <View
      ref={view => registerStepView(step.id, view)}
      collapsable={false}
      style={step.section === 'main' && styles.card}>
      <StepComponent fields={step.fields} />
    </View>
  );
}

export const FormStep = memo(Step, (previous, next) => areStepsEqual(previous.step, next.step));

const useStyles = createStylesHook(palette => ({
  card: {paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: palette.surface},
}));
