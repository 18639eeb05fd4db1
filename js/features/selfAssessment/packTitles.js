import {strings} from './strings';

export function getPackTitle(pack) {
  return pack.isPractice ? strings.practiceCases : pack.title || strings.untitledPack;
}

export function getPackSystemName(pack, systemsById) {
  return systemsById.get(pack.systemId)?.name ?? strings.allSystems;
}
