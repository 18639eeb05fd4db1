import {buildExampleSource} from '../../../jest/exampleSystem';
import {loadSystem} from '../loadSystem';
import {loadSystems} from '../loadSystems';

const compareEqual = (inputId, value) => ({inputId, op: 'eq', value});

test('loads the eight systems in sortOrder', () => {
  expect(loadSystems().map(system => system.name)).toEqual([
    'LI-RADS',
    'PI-RADS',
    'O-RADS',
    'C-RADS',
    'CAD-RADS',
    'Lung-RADS',
    'TI-RADS',
    'Bone-RADS',
  ]);
});

test.each([
  ['a missing field', source => source.inputs[0], {label: undefined}, 'inputs.0.label'],
  ['a misspelled field', source => source.inputs[0], {requierd: true}, 'inputs.0.requierd'],
  ['an unknown op', source => source.rules.rules[0].when, {op: 'gt'}, 'rules.rules.0.when.op'],
  ['an unknown inputId', source => source.rules.rules[0], {when: compareEqual('color', 'red')}, 'inputId "color"'],
  [
    'an unknown option value',
    source => source.rules.rules[0],
    {when: compareEqual('lesionType', 'polyp')},
    'unknown value "polyp"',
  ],
  [
    'an unknown table value',
    source => source.rules.rules[0],
    {when: compareEqual('sizeBand', 'tiny')},
    'unknown value "tiny"',
  ],
  [
    'a number compared with text',
    source => source.rules.rules[0],
    {when: compareEqual('sizeMm', '6')},
    'unknown value "6"',
  ],
  ['an unknown category', source => source.rules.rules[0], {categoryCode: 'Z'}, 'unknown categoryCode "Z"'],
  ['an unknown definition', source => source.inputs[0], {definitionIds: ['halo']}, 'unknown definitionId "halo"'],
  ['an unknown edition', source => source.categories[0], {editionIds: ['second']}, 'unknown editionId "second"'],
  [
    'an unknown placeholder',
    source => source.impression,
    {impressionTemplate: '{color}.'},
    'unknown placeholder "color"',
  ],
  ['an unclosed segment', source => source.impression, {impressionTemplate: '[{sizeMm}.'}, 'unmatched "["'],
  ['a duplicate input id', source => source.inputs[3], {id: 'sizeMm'}, 'phrase id "sizeMm"'],
  ['a duplicate rule id', source => source.rules.rules[1], {id: 'small'}, 'Duplicate rule id "small"'],
  ['a duplicate priority', source => source.rules.rules[0], {priority: 10}, 'Duplicate priority "10"'],
  [
    'visibility that reads a later input',
    source => source.inputs[0],
    {visibleWhen: compareEqual('hasRim', true)},
    'later input',
  ],
  [
    'visibility that reads a later input through a derived value',
    source => source.inputs[1],
    {visibleWhen: compareEqual('sizeBand', 'large')},
    'later input',
  ],
  [
    'a derived value that reads a later one',
    source => source.rules.derivedValues[0],
    {inputIds: ['growthMm']},
    'inputId "growthMm"',
  ],
])('rejects %s', (defectName, selectRecord, changes, expectedMessage) => {
  const source = buildExampleSource();
  Object.assign(selectRecord(source), changes);

  expect(loadSystem('example', source)).toMatchObject({
    isAvailable: false,
    contentError: expect.stringContaining(expectedMessage),
  });
});

test('keeps the name of a system that fails validation', () => {
  expect(loadSystem('example', {...buildExampleSource(), rules: null}).name).toBe('Example-RADS');
});
