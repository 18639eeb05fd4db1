import {visitComparisons} from '../engine/conditions';
import {listPlaceholderIds} from '../engine/template';

function acceptsValue(operand, op, value) {
  if (operand.isNumeric) {
    return typeof value === 'number';
  }
  return op !== 'gte' && op !== 'lt' && operand.values.includes(value);
}

/**
 * Collects reference errors. An id must be declared before a condition or template uses it, so declaring records in
 * evaluation order also finds forward references. `errorPrefix` names the record in each message.
 */
export function createReferenceChecker() {
  const errors = [];
  const operandsById = new Map();
  const placeholderIds = new Set();

  function checkComparison(errorPrefix, {inputId, op, value}) {
    const operand = operandsById.get(inputId);
    if (!operand) {
      errors.push(`${errorPrefix} references unknown or later inputId "${inputId}"`);
    } else if (Array.isArray(value) !== (op === 'in')) {
      errors.push(`${errorPrefix} must compare "${inputId}" with an array if and only if op is "in"`);
    } else if (!(op === 'in' ? value : [value]).every(item => acceptsValue(operand, op, item))) {
      errors.push(`${errorPrefix} compares "${inputId}" (op "${op}") with unknown value ${JSON.stringify(value)}`);
    }
  }

  function checkIds(errorPrefix, fieldName, ids, knownIds) {
    ids
      ?.filter(id => !knownIds.has(id))
      .forEach(id => errors.push(`${errorPrefix} references unknown ${fieldName} "${id}"`));
  }

  function checkPlaceholders(errorPrefix, ids) {
    checkIds(errorPrefix, 'placeholder', ids, placeholderIds);
  }

  return {
    errors,
    operandsById,
    placeholderIds,
    checkIds,
    checkPlaceholders,
    checkCondition: (errorPrefix, condition) =>
      visitComparisons(condition, comparison => checkComparison(errorPrefix, comparison)),
    checkTemplate: (errorPrefix, template) => template && checkPlaceholders(errorPrefix, listPlaceholderIds(template)),
  };
}
