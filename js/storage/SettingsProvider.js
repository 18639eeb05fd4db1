import {createContext, useCallback, useContext, useRef, useState} from 'react';
import {useStorage} from './StorageProvider';

const SettingsContext = createContext();
const UpdateSettingsContext = createContext();

export function SettingsProvider({children}) {
  const {initialSettings, settingsStore} = useStorage();
  const [settings, setSettings] = useState(initialSettings);
  const allChangesRef = useRef({});
  const updateSettings = useCallback(
    changes => {
      setSettings(previous => ({...previous, ...changes}));
      // Each write repeats the earlier changes, in case one of their writes failed.
      allChangesRef.current = {...allChangesRef.current, ...changes};
      return settingsStore.updateRecord(allChangesRef.current);
    },
    [settingsStore],
  );
  return (
    <UpdateSettingsContext value={updateSettings}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </UpdateSettingsContext>
  );
}

export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns `updateSettings(changes)`. The changes apply at once; the promise rejects when they were not stored. */
export function useUpdateSettings() {
  return useContext(UpdateSettingsContext);
}
