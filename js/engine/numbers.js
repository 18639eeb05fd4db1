export const MM_PER_CM = 10;

/** Rounds half up in decimal. `toPrecision` removes the binary error that would turn 8.35 - 6.8 into 1.5. */
export function roundToTenth(value) {
  return Math.round(Number((value * 10).toPrecision(12))) / 10;
}

export function formatQuantity(value, unit) {
  return unit ? `${value} ${unit}` : String(value);
}
