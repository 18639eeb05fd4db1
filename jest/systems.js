import {loadSystems} from '../js/content/loadSystems';

export const systems = loadSystems();

export function getSystem(systemId) {
  return systems.find(system => system.id === systemId);
}
