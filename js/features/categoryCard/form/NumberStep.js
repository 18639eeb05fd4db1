import {StyleSheet, View} from 'react-native';
import {Caption} from '../../../components/AppText';
import {ErrorText} from '../../../components/ErrorText';
import {TextField} from '../../../components/TextField';
import {formatQuantity, MM_PER_CM} from '../../../engine/numbers';
import {SPACING} from '../../../theme/metrics';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {OptionTiles, useTileLayout} from './OptionTiles';
import {FieldStepFrame} from './StepFrame';
import {SwitchRow} from './SwitchRow';

function formatCentimeters(valueMm) {
  return strings.centimeters(Number((valueMm / MM_PER_CM).toFixed(2)));
}

function NumberField({field: {input, value, edit, error, isComputed}, isBlank}) {
  // `field` arrives in a deferred render, but a controlled input needs its text at once.
  const text = useCardState(({finding}) => finding.edits[input.id]?.text ?? String(finding.inputs[input.id] ?? ''));
  const cardActions = useCardActions();
  const showsCentimeters = input.confirmBelowMm !== undefined && value !== undefined && !edit?.error;
  return (
    <TextField
      aria-label={input.label}
      accessibilityHint={input.unit}
      variant="heading"
      inputMode={input.isInteger ? 'numeric' : 'decimal'}
      // On iOS this adds a Done key above the number pad, which has none.
      returnKeyType="done"
      readOnly={isComputed}
      hasError={Boolean(error)}
      suffix={showsCentimeters ? `${input.unit} ${formatCentimeters(value)}` : input.unit}
      value={isBlank ? '' : text}
      onChangeText={typedText => cardActions.typeNumber(input.id, typedText)}
      onSubmitEditing={() => cardActions.submitAnswer(input.id)}
      onBlur={cardActions.endEdits}
    />
  );
}

function UnitChoices({input, unitChoices}) {
  const cardActions = useCardActions();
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
        onSelect={({value}) => cardActions.setAnswer(input.id, value)}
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
      <NumberField field={field} isBlank={hasInvalidAid} />
      {field.error && <ErrorText>{field.error}</ErrorText>}
      {field.edit?.unitChoices && <UnitChoices input={field.input} unitChoices={field.edit.unitChoices} />}
      {toggleAids.map(aidField => (
        <SwitchRow key={aidField.input.id} input={aidField.input} value={aidField.value} isSecondary />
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
