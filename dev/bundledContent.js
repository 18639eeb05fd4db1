import {loadPacks} from '../js/content/loadPacks';
import {loadSystems} from '../js/content/loadSystems';

export const systems = loadSystems();
export const packs = loadPacks(systems);

export function getSystem(systemId) {
  return systems.find(system => system.id === systemId);
}

export function getPack(packId) {
  return packs.find(pack => pack.id === packId);
}
