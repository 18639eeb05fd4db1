import {belongsToEdition} from '../../content/belongsToEdition';
import {listReferenceEntries} from '../../content/referenceEntries';
import {searchReference} from '../../content/search';
import {strings} from './strings';

// A row is `{key}` with one of `heading`, `entry`, `note` and `edition`.

function buildGroupRows(groupKey, heading, entries) {
  const headingRows = heading && entries.length > 0 ? [{key: groupKey, heading}] : [];
  return [...headingRows, ...entries.map(entry => ({key: `${groupKey}:${entry.key}`, entry}))];
}

/** Returns the editions of `system` with the one in use on the card first. */
function sortEditions(system, firstEditionId) {
  return [...system.editions].sort((first, second) => (second.id === firstEditionId) - (first.id === firstEditionId));
}

function groupByEdition(editions, entries) {
  const specificEntries = entries.filter(entry => entry.editionIds);
  const sharedEntries = entries.filter(entry => !entry.editionIds);
  return [
    ...editions.flatMap(edition => {
      const editionEntries = specificEntries.filter(entry => belongsToEdition(entry, edition));
      return buildGroupRows(edition.id, edition.name, editionEntries);
    }),
    ...buildGroupRows('shared', strings.allAlgorithms, sharedEntries),
  ];
}

function buildCategoryRows(system, editions, entries) {
  const categories = entries.filter(entry => entry.kind === 'category');
  const modifiers = entries.filter(entry => entry.kind === 'modifier');
  const noteRows = system.notes.filter(note => note.showsInDefinitions).map(({text}) => ({key: text, note: text}));
  const entryRows =
    editions.length > 1
      ? groupByEdition(editions, [...categories, ...modifiers])
      : [
          ...buildGroupRows('categories', undefined, categories),
          ...buildGroupRows('modifiers', strings.modifiers, modifiers),
        ];
  return [...entryRows, ...noteRows];
}

export function buildTabRows(system, tab, firstEditionId) {
  const editions = sortEditions(system, firstEditionId);
  if (tab === 'scope') {
    return editions.map(edition => ({key: edition.id, edition}));
  }
  const entries = listReferenceEntries(system);
  if (tab === 'categories') {
    return buildCategoryRows(system, editions, entries);
  }
  const terms = entries.filter(entry => entry.kind === 'term');
  return editions.length > 1 ? groupByEdition(editions, terms) : buildGroupRows('terms', undefined, terms);
}

export function buildSearchRows(system, query) {
  return searchReference(system, query).map(({entry}) => ({key: entry.key, entry}));
}
