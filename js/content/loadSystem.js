import {belongsToEdition} from './belongsToEdition';
import {listReferenceErrors} from './listReferenceErrors';
import {parseContent, readText} from './schemaParts';
import {systemSourceSchema} from './systemSchema';

function indexBy(records, fieldName) {
  return new Map(records.map(record => [record[fieldName], record]));
}

function sortBy(records, fieldName) {
  return records.sort((first, second) => first[fieldName] - second[fieldName]);
}

function getCategoryName(category, editions) {
  const codePrefix = editions.find(edition => belongsToEdition(category, edition))?.codePrefix ?? '';
  return category.name ?? codePrefix + category.categoryCode;
}

function buildSystem(source) {
  const {system, inputs, rules, categories, impression, definitions} = parseContent(systemSourceSchema, source);
  // `parseContent` returns copies, so the bundled JSON is not changed.
  [...inputs, ...rules.rules, ...definitions].forEach(record => {
    record.systemId = system.id;
  });
  categories.forEach(category => {
    category.name = getCategoryName(category, system.editions);
    category.impressionTemplate ??= impression.impressionTemplate;
  });
  return {
    ...system,
    ...rules,
    isAvailable: true,
    inputs: sortBy(inputs, 'stepOrder'),
    rules: sortBy(rules.rules, 'priority'),
    categories,
    definitions,
    phrases: impression.phrases,
    inputsById: indexBy(inputs, 'id'),
    derivedValuesById: indexBy(rules.derivedValues, 'id'),
    categoriesByCode: indexBy(categories, 'categoryCode'),
    definitionsById: indexBy(definitions, 'id'),
    phrasesById: indexBy(impression.phrases, 'id'),
  };
}

function buildUnavailableSystem(systemId, source, contentError) {
  return {
    id: systemId,
    name: readText(source.system, 'name') || systemId.toUpperCase(),
    scope: readText(source.system, 'scope'),
    contentVersion: readText(source.system, 'contentVersion'),
    iconId: readText(source.system, 'iconId'),
    sortOrder: Number(source.system?.sortOrder) || Number.MAX_SAFE_INTEGER,
    isAvailable: false,
    contentError,
    keywords: [],
    editions: [],
    inputs: [],
    categories: [],
    modifiers: [],
    definitions: [],
  };
}

/** Validates the files of one system. On failure the result has `isAvailable: false` and a `contentError` message. */
export function loadSystem(systemId, source) {
  try {
    const system = buildSystem(source);
    const referenceErrors = listReferenceErrors(system);
    return referenceErrors.length === 0 ? system : buildUnavailableSystem(systemId, source, referenceErrors.join('\n'));
  } catch (error) {
    return buildUnavailableSystem(systemId, source, error.message);
  }
}
