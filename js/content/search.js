import {listReferenceEntries} from './referenceEntries';

const indexBySystem = new WeakMap();

/** Returns the lowercase words of `text`, separated by single spaces. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9+±]+/g, ' ')
    .trim();
}

/** Returns regular expression source that matches `words` with or without a space between any two characters. */
function buildSpacingPattern(words) {
  return Array.from(words.replace(/ /g, ''), character => `[${character}]`).join(' ?');
}

function getIndex(system) {
  if (!indexBySystem.has(system)) {
    const systemNames = [system.name, system.scope, ...system.keywords];
    const systemEntry = {kind: 'system', key: 'system', title: system.name, names: systemNames, details: []};
    const systemText = normalizeText(systemNames.join(' '));
    const index = [systemEntry, ...listReferenceEntries(system)].map(entry => {
      const names = entry.names.map(normalizeText);
      return {system, entry, names, nameText: names.join(' | '), systemText};
    });
    indexBySystem.set(system, index);
  }
  return indexBySystem.get(system);
}

/** Returns predicates on `(name, indexItem)`, from the best kind of match to the worst. */
function createNameMatchers(query, wordPatterns) {
  const source = buildSpacingPattern(query);
  const phrasePatterns = [`^${source}$`, `(^| )${source}( |$)`, `^${source}`, ` ${source}`].map(
    text => new RegExp(text),
  );
  // Covers another word order, and a query such as "thyroid margin" in which one word names the system.
  const matchesEveryWord = (name, {systemText}) =>
    wordPatterns.some(pattern => pattern.test(name)) &&
    wordPatterns.every(pattern => pattern.test(name) || pattern.test(systemText));
  return [...phrasePatterns.map(pattern => name => pattern.test(name)), matchesEveryWord];
}

function matchNames(indexItem, matchers) {
  const rank = matchers.findIndex(matches => indexItem.names.some(name => matches(name, indexItem)));
  if (rank === -1) {
    return undefined;
  }
  const nameIndex = indexItem.names.findIndex(name => matchers[rank](name, indexItem));
  return {rank, matchedName: indexItem.entry.names[nameIndex]};
}

function matchDetails(indexItem, wordPatterns) {
  indexItem.fullText ??= `${indexItem.nameText} | ${normalizeText(indexItem.entry.details.join(' '))}`;
  return wordPatterns.every(pattern => pattern.test(indexItem.fullText)) ? {rank: Number.MAX_SAFE_INTEGER} : undefined;
}

/** Among equally good matches, a system comes first, and a title comes before a synonym. */
function getTieRank({entry, matchedName}) {
  if (entry.kind === 'system') {
    return 0;
  }
  return matchedName === entry.title ? 1 : 2;
}

function searchIndex(index, rawQuery, includesDetails) {
  const query = normalizeText(rawQuery.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''));
  if (query === '') {
    return [];
  }
  const wordPatterns = query.split(' ').map(word => new RegExp(`(^| )${buildSpacingPattern(word)}`));
  const matchers = createNameMatchers(query, wordPatterns);
  return index
    .flatMap(indexItem => {
      const sharesWord = wordPatterns.some(pattern => pattern.test(indexItem.nameText));
      const match =
        (sharesWord && matchNames(indexItem, matchers)) || (includesDetails && matchDetails(indexItem, wordPatterns));
      return match ? [{system: indexItem.system, entry: indexItem.entry, ...match}] : [];
    })
    .sort((first, second) => first.rank - second.rank || getTieRank(first) - getTieRank(second));
}

/** Builds the index of `systems` ahead of the first search, which otherwise builds it. */
export function prepareSearchIndex(systems) {
  systems.forEach(getIndex);
}

/**
 * Searches the names and synonyms of systems, categories, modifiers and terms, ignoring case, spaces and punctuation.
 * Returns `{system, entry, matchedName}` records, best first.
 */
export function searchSystems(systems, query) {
  return searchIndex(systems.flatMap(getIndex), query, false);
}

/** Like `searchSystems` for the entries of one system, and also matches their summaries and definitions. */
export function searchReference(system, query) {
  return searchIndex(getIndex(system), query, true).filter(({entry}) => entry.kind !== 'system');
}
