import {getSystem, systems} from '../../../dev/bundledContent';
import {listReferenceEntries} from '../referenceEntries';
import {searchReference, searchSystems} from '../search';

const listTitles = results => results.map(({entry}) => entry.title);

test.each([
  ['tirads', 'TI-RADS'],
  [' Ti Rads ', 'TI-RADS'],
  ['thyroïd', 'TI-RADS'],
  ['lr5', 'LR-5'],
  ['LR 5', 'LR-5'],
  ['lr–5', 'LR-5'],
  ['lirads 5', 'LR-5'],
  ['hcc', 'LI-RADS'],
  ['ovary', 'O-RADS'],
  ['lung 4a', 'Lung-RADS 4A'],
])('puts the best match for %j first', (query, expectedTitle) => {
  expect(listTitles(searchSystems(systems, query))[0]).toBe(expectedTitle);
});

test.each([
  ['4a', /^Lung-RADS 4A/],
  ['4a', /^CAD-RADS 4A/],
  ['ggn', /ground-glass/i],
  ['washout', /^Nonperipheral washout/],
  ['margin thyroid', /^Smooth margin/],
])('finds a result for %j that matches %p', (query, expectedPattern) => {
  expect(listTitles(searchSystems(systems, query))).toContainEqual(expect.stringMatching(expectedPattern));
});

test.each(['pancreas', '(*', '\\', '肝'])('finds nothing for %j', query => {
  expect(searchSystems(systems, query)).toEqual([]);
});

test('searches the text of definitions within one system', () => {
  expect(listTitles(searchReference(getSystem('tirads'), 'strap'))).toEqual(['Very hypoechoic']);
});

test.each(systems)('puts each $id entry first in a search for its title', system => {
  const titles = listReferenceEntries(system).map(entry => entry.title);

  expect(titles.map(title => listTitles(searchReference(system, title))[0])).toEqual(titles);
});
