import {StyleSheet, View} from 'react-native';
import {Caption} from '../../../components/AppText';
import {ErrorText} from '../../../components/ErrorText';
import {TextField} from '../../../components/TextField';
import {formatQuantity, MM_PER_CM} from '../../../engine/numbers';
import {SPACING} from '../../../theme/metrics';
import {strings} from '../strings';
import {useForm} from './FormContext';
import {OptionTiles, useTileLayout} from './OptionTiles';
import {FieldStepFrame} from './StepFrame';
import {SwitchRow} from './SwitchRow';

function formatCentimeters(valueMm) {
  return strings.centimeters(Number((valueMm / MM_PER_CM).toFixed(2)));
}

function NumberField({field: {input, value, edit, error, isComputed}}) {
  const {draftActions} = useForm();
  const showsCentimeters = input.confirmBelowMm !== undefined && value !== undefined && !edit?.error;
  return (
    <TextField
      aria-label={input.label}
      accessibilityHint={input.unit}
      variant="heading"
      inputMode={input.isInteger ? 'numeric' : 'decimal'}
      // On iOS this adds a Done key above the number pad, which has none.
      returnKeyType="done"
      selectTextOnFocus
      readOnly={isComputed}
      hasError={Boolean(error)}
      suffix={showsCentimeters ? `${input.unit} ${formatCentimeters(value)}` : input.unit}
      value={edit?.text ?? String(value ?? '')}
      onChangeText={text => draftActions.typeNumber(input.id, text)}
      onSubmitEditing={() => draftActions.submitAnswer(input.id)}
      onBlur={draftActions.endEdits}
    />
  );
}

function UnitChoices({input, unitChoices}) {
  const {draftActions} = useForm();
  const layout = useTileLayout(
    unitChoices.map(({value, typedUnit}) => {
      const quantity = formatQuantity(value, input.unit);
      return {value, label: typedUnit === input.unit ? quantity : `${quantity} ${formatCentimeters(value)}`};
    }),
  );
  return (
    <>
      <Caption>{strings.whichSize}</Caption>
      <OptionTiles
        label={strings.whichSize}
        layout={layout}
        tileRole="button"
        onSelect={({value}) => draftActions.setAnswer(input.id, value)}
      />
    </>
  );
}

export function NumberStep({fields: [field, ...aidFields]}) {
  const numberAids = aidFields.filter(({input}) => input.kind === 'number');
  const toggleAids = aidFields.filter(({input}) => input.kind === 'toggle');
  const hasInvalidAid = numberAids.some(({error}) => error);
  return (
    <FieldStepFrame field={field} error={undefined}>
      <NumberField field={hasInvalidAid ? {...field, value: undefined} : field} />
      {field.error && <ErrorText>{field.error}</ErrorText>}
      {field.edit?.unitChoices && <UnitChoices input={field.input} unitChoices={field.edit.unitChoices} />}
      {toggleAids.map(aidField => (
        <SwitchRow key={aidField.input.id} field={aidField} isSecondary />
      ))}
      {numberAids.length > 0 && (
        <View style={styles.aids}>
          {numberAids.map(aidField => (
            <View key={aidField.input.id} style={styles.aid}>
              <Caption>{aidField.input.label}</Caption>
              <NumberField field={aidField} />
              {aidField.error && <ErrorText>{aidField.error}</ErrorText>}
            </View>
          ))}
        </View>
      )}
    </FieldStepFrame>
  );
}

const styles = StyleSheet.create({
  aids: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  aid: {flexGrow: 1, flexBasis: 140, gap: SPACING.xs},
});
