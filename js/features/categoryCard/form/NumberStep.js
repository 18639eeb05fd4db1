import {StyleSheet, View} from 'react-native';
import {Caption} from '../../../components/AppText';
import {ErrorText} from '../../../components/ErrorText';
import {TextField} from '../../../components/TextField';
import {formatQuantity, MM_PER_CM} from '../../../engine/numbers';
import {SPACING} from '../../../theme/metrics';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {strings} from '../strings';
import {OptionTiles} from './OptionTiles';
import {FieldStepFrame} from './StepFrame';
import {SwitchRow} from './SwitchRow';
import {useTileLayout} from './tileLayout';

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
      onFocus={cardActions.cancelScroll}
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

export function NumberStep({fields: [field, ...childFields]}) {
  const childNumberFields = childFields.filter(({input}) => input.kind === 'number');
  const childToggleFields = childFields.filter(({input}) => input.kind === 'toggle');
  const hasInvalidChildField = childNumberFields.some(({error}) => error);
  return (
    <FieldStepFrame field={field} error={undefined}>
      <NumberField field={field} isBlank={hasInvalidChildField} />
      {field.error && <ErrorText>{field.error}</ErrorText>}
      {field.edit?.unitChoices && <UnitChoices input={field.input} unitChoices={field.edit.unitChoices} />}
      {childToggleFields.map(childField => (
        <SwitchRow key={childField.input.id} input={childField.input} value={childField.value} isSecondary />
      ))}
      {childNumberFields.length > 0 && (
        <View style={styles.childFields}>
          {childNumberFields.map(childField => (
            <View key={childField.input.id} style={styles.childField}>
              <Caption>{childField.input.label}</Caption>
              <NumberField field={childField} />
              {childField.error && <ErrorText>{childField.error}</ErrorText>}
            </View>
          ))}
        </View>
      )}
    </FieldStepFrame>
  );
}

const styles = StyleSheet.create({
  childFields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  childField: {flexGrow: 1, flexBasis: 140, gap: SPACING.xs},
});
