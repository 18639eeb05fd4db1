import {createContext, useCallback, useContext, useState} from 'react';
import {useStorage} from './StorageProvider';

const SettingsContext = createContext();
const UpdateSettingsContext = createContext();

export function SettingsProvider({children}) {
  const {initialSettings, settingsStore} = useStorage();
  const [settings, setSettings] = useState(initialSettings);
  const updateSettings = useCallback(
    changes => {
      setSettings(previous => ({...previous, ...changes}));
      return settingsStore.updateRecord(changes);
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
