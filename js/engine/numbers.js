export const MM_PER_CM = 10;

/** Rounds half up in decimal. `toPrecision` first removes the binary error of a sum or difference. */
export function roundToTenth(value) {
  return Math.round(Number((value * 10).toPrecision(12))) / 10;
}

export function formatQuantity(value, unit) {
  return unit ? `${value} ${unit}` : String(value);
}

/** Returns the largest value of a number `input` that is below `threshold`. */
export function getValueBelow(input, threshold) {
  return roundToTenth(threshold - (input.isInteger ? 1 : 0.1));
}
