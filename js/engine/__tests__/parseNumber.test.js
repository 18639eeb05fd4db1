import {parseNumber} from '../parseNumber';

const sizeInput = {kind: 'number', unit: 'mm', min: 1, max: 300};
const thyroidSizeInput = {...sizeInput, confirmBelowMm: 5};
const countInput = {kind: 'number', min: 1, max: 16, isInteger: true};
const scoreInput = {kind: 'number', min: 0, max: 20000};

test.each(['7.5', '7,5', ' 7.5 ', '7.5 mm', '7.5MM', '07.50', '7.5\u00A0mm', '７．５', '7.5\n'])(
  'reads %j as 7.5',
  text => {
    expect(parseNumber(sizeInput, text)).toEqual({value: 7.5});
  },
);

test.each(['7.', '7,'])('reads the half-typed %j as 7', text => {
  expect(parseNumber(sizeInput, text)).toEqual({value: 7});
});

test.each([
  ['5.95', 6],
  ['1.45', 1.5],
  ['8.35', 8.4],
  ['5.949', 5.9],
])('rounds %s once, in decimal, to %d', (text, value) => {
  expect(parseNumber(sizeInput, text)).toEqual({value});
});

test.each(['', '  '])('returns no value and no error for %j', text => {
  expect(parseNumber(sizeInput, text)).toEqual({});
});

test.each([
  ['999', 'Enter 1–300 mm.'],
  ['0', 'Enter 1–300 mm.'],
  ['9'.repeat(30), 'Enter 1–300 mm.'],
  ['8 6', 'Enter one number, without spaces.'],
  ['8 x 6', 'Enter one number, without spaces.'],
  ['1e2', 'Use digits only. Remove “e”.'],
  ['-5', 'Use digits only. Remove “-”.'],
  ['mm', 'Use digits only. Remove “mm”.'],
  ['1,200', 'Leave out the thousands separator, or use one decimal place.'],
  ['1.2.3', 'Use one decimal point.'],
  ['.', 'Enter a digit with the decimal point.'],
  ['1.8 cm', 'Enter the size in mm, not cm (1 cm is 10 mm).'],
])('rejects %j with %j', (text, error) => {
  expect(parseNumber(sizeInput, text)).toEqual({error});
});

test('rejects 1.200 where it could mean 1200', () => {
  expect(parseNumber(scoreInput, '1.200').error).toMatch('thousands separator');
});

test.each(['2.5', '2.04'])('rejects the fraction %s for an integer input', text => {
  expect(parseNumber(countInput, text)).toEqual({error: 'Enter a whole number.'});
});

test('offers both readings of a size below confirmBelowMm, each rounded from the typed number', () => {
  expect(parseNumber(thyroidSizeInput, '1.45')).toEqual({
    unitChoices: [
      {value: 1.5, typedUnit: 'mm'},
      {value: 14.5, typedUnit: 'cm'},
    ],
  });
});

test('offers only the centimeter reading of a size below min', () => {
  expect(parseNumber(thyroidSizeInput, '0.8')).toEqual({unitChoices: [{value: 8, typedUnit: 'cm'}]});
});

test('gives the cm reading in the error for a fraction below confirmBelowMm in an integer input', () => {
  expect(parseNumber({...thyroidSizeInput, isInteger: true}, '2.8')).toEqual({
    error: 'Enter a whole number. 2.8 cm is 28 mm.',
  });
});

test('accepts a size of exactly confirmBelowMm', () => {
  expect(parseNumber(thyroidSizeInput, '5')).toEqual({value: 5});
});
