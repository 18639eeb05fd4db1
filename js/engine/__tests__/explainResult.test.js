import {exampleSystem} from '../../../jest/exampleSystem';
import {evaluateCategory} from '../evaluateCategory';
import {explainResult} from '../explainResult';

const explainExample = inputs => explainResult(exampleSystem, evaluateCategory(exampleSystem, inputs));
const listReasonIds = inputs => explainExample(inputs).reasons.map(({input}) => input.id);

test('lists required answers and enabled toggles with their points', () => {
  expect(explainExample({lesionType: 'mass', hasRim: true, sizeMm: 20}).reasons).toMatchObject([
    {value: 'mass', points: 2},
    {value: true, points: 1},
    {value: 20},
  ]);
});

test('lists an optional answer whose removal changes the result', () => {
  expect(listReasonIds({lesionType: 'cyst', sizeMm: 20})).toContain('sizeMm');
});

test('omits an optional answer whose removal changes nothing', () => {
  expect(listReasonIds({lesionType: 'cyst', sizeMm: 5})).not.toContain('sizeMm');
});

test('fills in the notes that match', () => {
  expect(explainExample({lesionType: 'cyst', sizeMm: 20}).notes).toEqual(['Category B has a note.']);
});
