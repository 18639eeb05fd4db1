import {formatQuantity} from './numbers';

export const strings = {
  outOfRange: ({min, max, unit}) => `Enter ${min}–${formatQuantity(max, unit)}.`,
  notWholeNumber: 'Enter a whole number.',
  notWholeMillimeters: (valueCm, valueMm) => `Enter a whole number. ${valueCm} cm is ${valueMm} mm.`,
  unknownOption: 'Choose one of the options.',
  severalNumbers: 'Enter one number, without spaces.',
  thousandsSeparator: 'Leave out the thousands separator, or use one decimal place.',
  severalDecimalMarks: 'Use one decimal point.',
  missingDigits: 'Enter a digit with the decimal point.',
  centimeters: 'Enter the size in mm, not cm (1 cm is 10 mm).',
  unexpectedCharacters: characters => `Use digits only. Remove “${characters}”.`,
};
