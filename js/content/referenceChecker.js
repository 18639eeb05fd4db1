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
 * evaluation order also finds forward references. `owner` names the record in each message.
 */
export function createReferenceChecker() {
  const errors = [];
  const operandsById = new Map();
  const placeholderIds = new Set();

  function checkComparison(owner, {inputId, op, value}) {
    const operand = operandsById.get(inputId);
    if (!operand) {
      errors.push(`${owner} references unknown or later inputId "${inputId}"`);
    } else if (Array.isArray(value) !== (op === 'in')) {
      errors.push(`${owner} must compare "${inputId}" with an array if and only if op is "in"`);
    } else if (!(op === 'in' ? value : [value]).every(item => acceptsValue(operand, op, item))) {
      errors.push(`${owner} compares "${inputId}" (op "${op}") with unknown value ${JSON.stringify(value)}`);
    }
  }

  function checkIds(owner, fieldName, ids, knownIds) {
    ids?.filter(id => !knownIds.has(id)).forEach(id => errors.push(`${owner} references unknown ${fieldName} "${id}"`));
  }

  function checkPlaceholders(owner, ids) {
    checkIds(owner, 'placeholder', ids, placeholderIds);
  }

  return {
    errors,
    operandsById,
    placeholderIds,
    checkIds,
    checkPlaceholders,
    checkCondition: (owner, condition) => visitComparisons(condition, comparison => checkComparison(owner, comparison)),
    checkTemplate: (owner, template) => template && checkPlaceholders(owner, listPlaceholderIds(template)),
  };
}
