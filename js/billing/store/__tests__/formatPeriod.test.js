import {formatIsoPeriod} from '../formatPeriod';

test.each([
  ['P7D', '7 days'],
  ['P1W', '1 week'],
  ['P2W', '2 weeks'],
  ['P1M', '1 month'],
  ['P1Y', '1 year'],
  ['P4W2D', '30 days'],
])('formats %s as "%s"', (isoPeriod, expectedText) => {
  expect(formatIsoPeriod(isoPeriod)).toBe(expectedText);
});
