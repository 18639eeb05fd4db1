import {useUpdateSettings} from '../storage/SettingsProvider';
import {useSetSnackbar} from './SnackbarProvider';
import {strings} from './strings';

/** Returns `saveSettings(changes)`, which reports a failed write and offers to retry it. */
export function useSaveSettings() {
  const updateSettings = useUpdateSettings();
  const setSnackbar = useSetSnackbar();
  return function saveSettings(changes) {
    updateSettings(changes).catch(() =>
      setSnackbar({
        message: strings.settingNotSaved,
        actionLabel: strings.retry,
        onAction: () => saveSettings({}),
      }),
    );
  };
}
