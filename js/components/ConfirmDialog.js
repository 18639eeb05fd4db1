import {AppDialog, DialogActions} from './AppDialog';
import {AppText} from './AppText';
import {ErrorText} from './ErrorText';
import {PillButton} from './PillButton';
import {strings} from './strings';

export function ConfirmDialog({title, message, error, confirmLabel, confirmVariant, onConfirm, onDismiss}) {
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {error && <ErrorText>{error}</ErrorText>}
      <DialogActions>
        <PillButton label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
        <PillButton label={strings.cancel} variant="secondary" onPress={onDismiss} />
      </DialogActions>
    </AppDialog>
  );
}
