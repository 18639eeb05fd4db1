import {visitComparisons} from '../engine/conditions';
import {RESULT_PLACEHOLDER_IDS} from '../engine/formatImpression';
import {listDuplicateErrors} from './listDuplicateErrors';
import {createReferenceChecker} from './referenceChecker';

const listIds = records => records.map(record => record.id);
const listValues = records => records.map(record => record.value);

function listUniquenessErrors(system) {
  const valueIds = [
    ...listIds([...system.inputs, ...system.derivedValues, ...system.phrases]),
    ...RESULT_PLACEHOLDER_IDS,
  ];
  const stepOrders = system.inputs.map(input => input.stepOrder);
  const priorities = system.rules.map(rule => rule.priority);
  const categoryCodes = system.categories.map(category => category.categoryCode);
  return [
    ...listDuplicateErrors('input, derived value or phrase id', valueIds),
    ...listDuplicateErrors('stepOrder', stepOrders),
    ...system.inputs.flatMap(({id, options = []}) => listDuplicateErrors(`"${id}" option`, listValues(options))),
    ...listDuplicateErrors('rule id', listIds(system.rules)),
    ...listDuplicateErrors('priority', priorities),
    ...listDuplicateErrors('modifier id', listIds(system.modifiers)),
    ...listDuplicateErrors('categoryCode', categoryCodes),
    ...listDuplicateErrors('definition id', listIds(system.definitions)),
    ...listDuplicateErrors('edition id', listIds(system.editions)),
  ];
}

function listOperandIds(conditions) {
  const operandIds = [];
  conditions.forEach(condition => visitComparisons(condition, ({inputId}) => operandIds.push(inputId)));
  return operandIds;
}

/** Returns the index of the last input that one of `operandIds` depends on. */
function getLastStepIndex(checker, operandIds) {
  return Math.max(-1, ...operandIds.map(id => checker.operandsById.get(id)?.lastStepIndex ?? -1));
}

function getNumericIds(checker) {
  return new Set([...checker.operandsById].filter(([, operand]) => operand.isNumeric).map(([id]) => id));
}

function declareInputs(system, checker) {
  system.inputs.forEach((input, stepIndex) => {
    const values = input.options ? listValues(input.options) : [true, false];
    checker.operandsById.set(input.id, {isNumeric: input.kind === 'number', values, lastStepIndex: stepIndex});
    checker.placeholderIds.add(input.id);
  });
}

function checkDerivedValues(system, checker) {
  system.derivedValues.forEach(({id, kind, inputIds = [], rows = []}) => {
    const errorPrefix = `Derived value "${id}"`;
    const conditions = rows.map(row => row.when);
    const values = listValues(rows);
    conditions.forEach(condition => checker.checkCondition(errorPrefix, condition));
    checker.checkIds(
      errorPrefix,
      'inputId',
      inputIds,
      kind === 'difference' ? getNumericIds(checker) : checker.operandsById,
    );
    checker.operandsById.set(id, {
      isNumeric: values.every(value => typeof value === 'number'),
      values,
      lastStepIndex: getLastStepIndex(checker, [...inputIds, ...listOperandIds(conditions)]),
    });
    checker.placeholderIds.add(id);
  });
}

function checkInputs(system, checker) {
  const earlierNumberIds = new Set();
  system.inputs.forEach((input, stepIndex) => {
    const errorPrefix = `Input "${input.id}"`;
    checker.checkCondition(errorPrefix, input.visibleWhen);
    checker.checkCondition(errorPrefix, input.requiredWhen);
    input.helpNotes?.forEach(helpNote => checker.checkCondition(errorPrefix, helpNote.when));
    checker.checkIds(errorPrefix, 'definitionId', input.definitionIds, system.definitionsById);
    checker.checkIds(errorPrefix, 'parentInputId', input.parentInputId && [input.parentInputId], system.inputsById);
    checker.checkIds(errorPrefix, 'earlier number input', input.meanOf, earlierNumberIds);
    if (getLastStepIndex(checker, listOperandIds([input.visibleWhen])) >= stepIndex) {
      checker.errors.push(`${errorPrefix} has a visibleWhen that depends on the same or a later input`);
    }
    if (input.min >= input.max) {
      checker.errors.push(`${errorPrefix} has min ${input.min}, which is not below max ${input.max}`);
    }
    if (input.kind === 'number') {
      earlierNumberIds.add(input.id);
    }
  });
}

function checkDecisionConditions(system, checker) {
  system.editions.forEach(edition => checker.checkCondition(`Edition "${edition.id}"`, edition.when));
  system.modifiers.forEach(modifier => checker.checkCondition(`Modifier "${modifier.id}"`, modifier.when));
  system.rules.forEach(rule => {
    const errorPrefix = `Rule "${rule.id}"`;
    checker.checkCondition(errorPrefix, rule.when);
    checker.checkIds(errorPrefix, 'categoryCode', [rule.categoryCode], system.categoriesByCode);
  });
  [...system.constraints, ...(system.findings?.constraints ?? [])].forEach(constraint => {
    const errorPrefix = `Constraint "${constraint.message}"`;
    checker.checkCondition(errorPrefix, constraint.when);
    checker.checkIds(errorPrefix, 'inputId', [constraint.inputId], system.inputsById);
  });
}

function declareResultFields(system, checker) {
  checker.operandsById.set('categoryCode', {values: [...system.categoriesByCode.keys()]});
  checker.operandsById.set('findingCount', {isNumeric: true});
  checker.operandsById.set('isIndexFinding', {values: [true, false]});
  RESULT_PLACEHOLDER_IDS.forEach(id => checker.placeholderIds.add(id));
}

function checkReportTexts(system, checker) {
  system.phrases.forEach(phrase => {
    const errorPrefix = `Phrase "${phrase.id}"`;
    [phrase, ...(phrase.rows ?? [])].forEach(({when, template}) => {
      checker.checkCondition(errorPrefix, when);
      checker.checkTemplate(errorPrefix, template);
    });
    checker.checkPlaceholders(errorPrefix, phrase.inputIds);
    checker.placeholderIds.add(phrase.id);
  });
  [...system.adjustments, ...system.notes].forEach(({when, text}) => {
    checker.checkCondition(`Note "${text}"`, when);
    checker.checkTemplate(`Note "${text}"`, text);
  });
  const impressionTemplates = [...system.categories, ...system.rules].map(record => record.impressionTemplate);
  new Set([...impressionTemplates, system.pointsTemplate]).forEach(template =>
    checker.checkTemplate(`Template "${template}"`, template),
  );
}

function checkEditionIds(system, checker) {
  const editionIds = new Set(listIds(system.editions));
  const modifierReferences = system.modifiers.flatMap(modifier => modifier.reference ?? []);
  [...system.categories, ...modifierReferences, ...system.definitions].forEach(record =>
    checker.checkIds(`Entry "${record.term ?? record.label}"`, 'editionId', record.editionIds, editionIds),
  );
}

function checkFindings({findings, inputsById, categoriesByCode}, checker) {
  const {rankOrder, routineCategoryCodes, overall} = findings;
  const overallCodes = overall ? [...overall.alwaysNextStepFor, ...overall.indexCategoryCodes] : [];
  const errorPrefix = 'system.findings';
  checker.checkIds(errorPrefix, 'inputId', findings.examInputIds, inputsById);
  checker.checkIds(errorPrefix, 'numeric tieBreakerId', findings.tieBreakerIds, getNumericIds(checker));
  checker.checkIds(
    errorPrefix,
    'categoryCode',
    [...rankOrder, ...routineCategoryCodes, ...overallCodes],
    categoriesByCode,
  );
  const unrankedCodes = [...categoriesByCode.keys()].filter(categoryCode => !rankOrder.includes(categoryCode));
  checker.errors.push(...unrankedCodes.map(categoryCode => `findings.rankOrder omits categoryCode "${categoryCode}"`));
  findings.countRules.forEach(countRule => checker.checkCondition(errorPrefix, countRule.when));
  checker.checkTemplate(errorPrefix, findings.findingTemplate);
  checker.checkTemplate(errorPrefix, findings.closingTemplate);
}

/** Returns a message for each duplicate, unknown or forward reference in a system whose shape is valid. */
export function listReferenceErrors(system) {
  const checker = createReferenceChecker();
  declareInputs(system, checker);
  checkDerivedValues(system, checker);
  checkInputs(system, checker);
  checkDecisionConditions(system, checker);
  declareResultFields(system, checker);
  checkReportTexts(system, checker);
  checkEditionIds(system, checker);
  if (system.findings) {
    checkFindings(system, checker);
  }
  return [...listUniquenessErrors(system), ...checker.errors];
}
