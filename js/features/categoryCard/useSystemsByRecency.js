import {useEffect, useEffectEvent, useMemo} from 'react';
import {useContent} from '../../content/ContentProvider';
import {MAX_RECENT_SYSTEM_COUNT} from '../../storage/recordSchemas';
import {useSettings, useUpdateSettings} from '../../storage/SettingsProvider';

/** Records `currentSystemId` as the most recent system, and returns the available systems with the recent ones first. */
export function useSystemsByRecency(currentSystemId) {
  const {systemsById} = useContent();
  const {recentSystems} = useSettings();
  const updateSettings = useUpdateSettings();
  const recentIds = useMemo(
    () => [...new Set([currentSystemId, ...recentSystems])].slice(0, MAX_RECENT_SYSTEM_COUNT),
    [currentSystemId, recentSystems],
  );

  // The user did not ask for this write, and reporting its failure would replace the Undo of a system switch.
  const saveRecentIds = useEffectEvent(() => updateSettings({recentSystems: recentIds}).catch(() => {}));

  useEffect(() => {
    saveRecentIds();
  }, [currentSystemId]);

  return useMemo(
    () =>
      [...new Set([...recentIds, ...systemsById.keys()])]
        .map(systemId => systemsById.get(systemId))
        .filter(system => system?.isAvailable),
    [recentIds, systemsById],
  );
}
