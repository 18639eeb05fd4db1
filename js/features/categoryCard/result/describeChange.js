import {formatAnswer} from '../../../components/formatAnswer';
import {formatQuantity, roundToTenth} from '../../../engine/numbers';
import {strings} from '../strings';

function describeRange({input, direction, threshold}) {
  // Content writes "over 30" as `gte` 30.1.
  const exclusiveLimit = roundToTenth(threshold - 0.1);
  if (Number.isInteger(exclusiveLimit)) {
    const quantity = formatQuantity(exclusiveLimit, input.unit);
    return direction === 'above' ? strings.over(quantity) : strings.atMost(quantity);
  }
  const quantity = formatQuantity(threshold, input.unit);
  return direction === 'above' ? strings.atLeast(quantity) : strings.under(quantity);
}

/** Returns the `title` of a `findChanges` row, and a `detail` when the badge alone would not show the difference. */
export function describeChange(change, currentCategory) {
  const {input, value, direction, category} = change;
  const title = direction ? `${input.label} ${describeRange(change)}` : `${input.label}: ${formatAnswer(input, value)}`;
  if (category.badgeText !== currentCategory.badgeText) {
    return {title};
  }
  return {
    title,
    detail: category.displayCode === currentCategory.displayCode ? category.nextStep : category.displayName,
  };
}
