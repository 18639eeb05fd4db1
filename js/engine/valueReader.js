import {findFirstMatch} from './conditions';
import {findSelection} from './inputValues';
import {roundToTenth} from './numbers';

function getPoints(system, inputId, getValue) {
  const input = system.inputsById.get(inputId);
  return (input ? findSelection(input, getValue(inputId))?.points : getValue(inputId)) ?? 0;
}

function computeDerivedValue(system, derivedValue, getValue) {
  if (derivedValue.kind === 'table') {
    return findFirstMatch(derivedValue.rows, getValue)?.value;
  }
  if (derivedValue.kind === 'sum') {
    return derivedValue.inputIds.reduce((total, inputId) => total + getPoints(system, inputId, getValue), 0);
  }
  const [minuend, subtrahend] = derivedValue.inputIds.map(getValue);
  return minuend === undefined || subtrahend === undefined ? undefined : roundToTenth(minuend - subtrahend);
}

/**
 * Returns `getValue(id)` over `values` and the system's derived values. Each derived value is computed at its first
 * read and cached, so `values` must by then hold every input that it depends on.
 */
export function createValueReader(system, values) {
  const cache = new Map();
  return function getValue(id) {
    const derivedValue = system.derivedValuesById.get(id);
    if (!derivedValue) {
      return values[id];
    }
    if (!cache.has(id)) {
      cache.set(id, computeDerivedValue(system, derivedValue, getValue));
    }
    return cache.get(id);
  };
}
