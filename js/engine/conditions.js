function matchesComparison({inputId, op, value}, getValue) {
  const operand = getValue(inputId);
  if (operand === undefined) {
    return false;
  }
  switch (op) {
    case 'eq':
      return operand === value;
    case 'neq':
      return operand !== value;
    case 'gte':
      return operand >= value;
    case 'lt':
      return operand < value;
    case 'in':
      return value.includes(operand);
    default:
      throw new Error(`Comparison on inputId "${inputId}" has unknown op "${op}"`);
  }
}

/** An absent `condition` is true. A comparison on an operand without a value is false, `neq` included. */
export function matchesCondition(condition, getValue) {
  if (condition === undefined) {
    return true;
  }
  if (condition.all) {
    return condition.all.every(child => matchesCondition(child, getValue));
  }
  if (condition.any) {
    return condition.any.some(child => matchesCondition(child, getValue));
  }
  return matchesComparison(condition, getValue);
}

export function findFirstMatch(records, getValue) {
  return records.find(record => matchesCondition(record.when, getValue));
}

export function filterMatches(records, getValue) {
  return records.filter(record => matchesCondition(record.when, getValue));
}

/** Calls `visit` with each `{inputId, op, value}` leaf of `condition`. */
export function visitComparisons(condition, visit) {
  if (condition === undefined) {
    return;
  }
  const children = condition.all ?? condition.any;
  if (children) {
    children.forEach(child => visitComparisons(child, visit));
  } else {
    visit(condition);
  }
}
