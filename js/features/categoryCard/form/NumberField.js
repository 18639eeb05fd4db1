import {AppTextInput} from '../../../components/AppTextInput';
import {TextField} from '../../../components/TextField';
import {useCardActions, useCardState} from '../draft/CardProvider';
import {isRejectedEdit} from '../draft/draftTransitions';
import {formatCentimeters} from './formatCentimeters';

/** The rest of the field follows in a deferred render, but a controlled input needs its text at once. */
function NumberInput({inputId, isBlank, ...inputProps}) {
  const text = useCardState(({finding}) => finding.edits[inputId]?.text ?? String(finding.inputs[inputId] ?? ''));
  return <AppTextInput value={isBlank ? '' : text} {...inputProps} />;
}

export function NumberField({field: {input, value, edit, error, isComputed}, isBlank}) {
  const cardActions = useCardActions();
  // A child input has half a row, which is too narrow for both units.
  const hasTwoUnits = input.confirmBelowMm !== undefined && !input.parentInputId;
  const showsCentimeters = hasTwoUnits && value !== undefined && !isRejectedEdit(edit) && !isBlank;
  return (
    <TextField
      InputComponent={NumberInput}
      inputId={input.id}
      isBlank={isBlank}
      aria-label={input.label}
      accessibilityHint={input.unit}
      variant="heading"
      inputMode={input.isInteger ? 'numeric' : 'decimal'}
      // On iOS this adds a Done key above the number pad, which has none.
      returnKeyType="done"
      readOnly={isComputed}
      hasError={Boolean(error)}
      suffix={showsCentimeters ? `${input.unit} ${formatCentimeters(value)}` : input.unit}
      onChangeText={typedText => cardActions.typeNumber(input.id, typedText)}
      onSubmitEditing={() => cardActions.submitAnswer(input.id)}
      onFocus={cardActions.cancelScroll}
      onBlur={cardActions.endEdits}
    />
  );
}
