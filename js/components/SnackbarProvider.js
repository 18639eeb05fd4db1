import {createContext, useContext, useEffect, useState} from 'react';
import {useAnnouncement} from './useAnnouncement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const SnackbarContext = createContext();
const SetSnackbarContext = createContext();

export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSnackbar(null), snackbar.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SetSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SetSnackbarContext>
  );
}

/** Returns `setSnackbar({message, actionLabel, onAction})`. Null hides the snackbar. */
export function useSetSnackbar() {
  return useContext(SetSnackbarContext);
}

export function useSnackbar() {
  return useContext(SnackbarContext);
}
