import {getSystem} from '../../../dev/bundledContent';
import {evaluateCategory} from '../evaluateCategory';

const evaluateAxes = inputs =>
  evaluateCategory(getSystem('lungrads'), {
    findingType: 'solid',
    noduleStatus: 'baseline',
    isMeasuredByAxes: true,
    ...inputs,
  });

test('rounds the mean of two axes half up', () => {
  expect(evaluateAxes({longAxisMm: 7, shortAxisMm: 4.9}).inputs.sizeMm).toBe(6);
});

test('replaces an entered size with the mean', () => {
  expect(evaluateAxes({longAxisMm: 10, shortAxisMm: 8, sizeMm: 3}).inputs.sizeMm).toBe(9);
});

test.each([undefined, 999])('has no size with a short axis of %p', shortAxisMm => {
  expect(evaluateAxes({longAxisMm: 10, shortAxisMm, sizeMm: 3}).inputs).not.toHaveProperty('sizeMm');
});

test('rejects a short axis that exceeds the long axis', () => {
  expect(evaluateAxes({longAxisMm: 6, shortAxisMm: 40}).errors).toMatchObject([{inputId: 'shortAxisMm'}]);
});
