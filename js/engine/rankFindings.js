import {createValueReader} from './valueReader';

function getCategoryRank(system, finding) {
  return system.findings.rankOrder.indexOf(finding.category.categoryCode);
}

function getTieBreakerValues(system, finding) {
  return system.findings.tieBreakerIds.map(createValueReader(system, finding.values));
}

/** Returns the first differing pair of tie-breaker values of two findings, or undefined when all are equal. */
function findDecidingValues(system, first, second) {
  const secondValues = getTieBreakerValues(system, second);
  return getTieBreakerValues(system, first)
    .map((firstValue, index) => [firstValue, secondValues[index]])
    .find(([firstValue, secondValue]) => firstValue !== secondValue);
}

function compareFindings(system, first, second) {
  const [firstValue = 0, secondValue = 0] = findDecidingValues(system, first, second) ?? [];
  return (
    getCategoryRank(system, first) - getCategoryRank(system, second) ||
    secondValue - firstValue ||
    first.number - second.number
  );
}

/** Sorts complete findings by category rank, then by each tie-breaker (higher first), then by entry order. */
export function rankFindings(system, findings) {
  return [...findings].sort((first, second) => compareFindings(system, first, second));
}

/** Returns true when a tie-breaker that both findings have a value for separates them. */
export function isTieBroken(system, first, second) {
  return findDecidingValues(system, first, second)?.every(value => value !== undefined) ?? false;
}
