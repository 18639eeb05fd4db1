import {getValueError} from './inputValues';
import {MM_PER_CM, roundToTenth} from './numbers';
import {strings} from './strings';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPING_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PERIOD_GROUPING_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function removeUnit(text, unit) {
  return unit && text.toLowerCase().endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length).trim() || text : text;
}

function getFormatError(input, text) {
  // "1.200" can mean 1200 only where the range reaches the thousands.
  if (COMMA_GROUPING_PATTERN.test(text) || (input.max >= 1000 && PERIOD_GROUPING_PATTERN.test(text))) {
    return strings.thousandsSeparator;
  }
  if (DECIMAL_PATTERN.test(text)) {
    return undefined;
  }
  if (input.unit === 'mm' && /\d\s*cm$/i.test(text)) {
    return strings.centimeters;
  }
  if (/[\d.,][\sx×]+[\d.,]/.test(text)) {
    return strings.severalNumbers;
  }
  const unexpectedCharacters = text.match(/[^\d.,\s]+/)?.[0];
  if (unexpectedCharacters) {
    return strings.unexpectedCharacters(unexpectedCharacters);
  }
  return /\d/.test(text) ? strings.severalDecimalMarks : strings.missingDigits;
}

/** Returns the in-range readings of a size that may have been typed in mm or in cm. */
function listUnitChoices(input, typedNumber) {
  return [
    {value: roundToTenth(typedNumber), typedUnit: 'mm'},
    {value: roundToTenth(typedNumber * MM_PER_CM), typedUnit: 'cm'},
  ].filter(choice => !getValueError(input, choice.value));
}

/**
 * Parses the text of a number field. Returns `{}` for blank text, `{value}`, `{error}`, or `{unitChoices}` for a
 * size below `input.confirmBelowMm`.
 */
export function parseNumber(input, text) {
  const numberText = removeUnit(text.normalize('NFKC').trim(), input.unit);
  if (numberText === '') {
    return {};
  }
  const formatError = getFormatError(input, numberText);
  if (formatError) {
    return {error: formatError};
  }
  const typedNumber = Number(numberText.replace(',', '.'));
  const value = input.isInteger ? typedNumber : roundToTenth(typedNumber);
  const hasAmbiguousUnit = value < input.confirmBelowMm;
  // A fraction in an integer input could be offered only as cm, though it may be in mm.
  if (hasAmbiguousUnit && input.isInteger && !Number.isInteger(value)) {
    return {error: strings.notWholeMillimeters(value, roundToTenth(value * MM_PER_CM))};
  }
  const unitChoices = hasAmbiguousUnit ? listUnitChoices(input, typedNumber) : [];
  if (unitChoices.length > 0) {
    return {unitChoices};
  }
  const error = getValueError(input, value);
  return error ? {error} : {value};
}
