import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_LABEL_LENGTH} from '../storage/recordSchemas';
import {SPACING} from '../theme/metrics';
import {AppDialog, DialogActions} from './AppDialog';
import {Caption} from './AppText';
import {ErrorText} from './ErrorText';
import {PillButton} from './PillButton';
import {strings} from './strings';
import {TextField} from './TextField';
import {useAsyncAction} from './useAsyncAction';

function LabelForm({initialLabel = '', actions, onDismiss}) {
  const [text, setText] = useState(initialLabel);
  const {runAction, hasFailed} = useAsyncAction();
  const label = text.trim();
  // Counts code points. `maxLength` counts UTF-16 units, and would cut a pasted label or an emoji silently.
  const labelLength = Array.from(label).length;
  const isTooLong = labelLength > MAX_LABEL_LENGTH;

  function submitLabel({saveLabel}) {
    if (!isTooLong) {
      runAction(() => saveLabel(label).then(onDismiss));
    }
  }

  return (
    <>
      <View style={styles.field}>
        <View style={styles.fieldHeader}>
          <Caption weight="semibold">{strings.worksheetLabel.fieldName}</Caption>
          <Caption color={isTooLong ? 'error' : 'onSurfaceVariant'}>{`${labelLength}/${MAX_LABEL_LENGTH}`}</Caption>
        </View>
        <TextField
          aria-label={strings.worksheetLabel.fieldName}
          placeholder={strings.worksheetLabel.placeholder}
          returnKeyType="done"
          hasError={isTooLong}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => actions.length === 1 && submitLabel(actions[0])}
        />
        {isTooLong && <ErrorText>{strings.worksheetLabel.tooLong(MAX_LABEL_LENGTH)}</ErrorText>}
        <Caption>{strings.worksheetLabel.warning}</Caption>
      </View>
      {hasFailed && <ErrorText>{strings.worksheetLabel.saveFailed}</ErrorText>}
      <DialogActions>
        {actions.map((action, index) => (
          <PillButton
            key={action.title}
            label={action.title}
            variant={index === 0 ? 'primary' : 'secondary'}
            isDisabled={isTooLong}
            onPress={() => submitLabel(action)}
          />
        ))}
        <PillButton label={strings.cancel} variant="secondary" onPress={onDismiss} />
      </DialogActions>
    </>
  );
}

/** `actions` is an array of `{title, saveLabel}`. The dialog closes when `saveLabel(label)` resolves. */
export function WorksheetLabelDialog({title, ...formProps}) {
  return (
    // A tap outside the dialog to hide the keyboard must not discard the label.
    <AppDialog title={title} ignoresBackdropPress onDismiss={formProps.onDismiss}>
      <LabelForm {...formProps} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  fieldHeader: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
