import {systems} from '../../../../dev/bundledContent';
import {ILLUSTRATIONS} from '../illustrations';

test('the content uses exactly the illustrations that exist', () => {
  const records = systems.flatMap(({inputs, definitions}) => [
    ...inputs,
    ...inputs.flatMap(input => input.options ?? []),
    ...definitions,
  ]);

  expect(new Set(records.flatMap(record => record.illustrationId ?? []))).toEqual(new Set(Object.keys(ILLUSTRATIONS)));
});
