import {screen} from '@testing-library/react-native';
import {getSystem, systems} from '../../../../dev/bundledContent';
import {pressButton, pressControl, typeText} from '../../../../jest/app';
import {launchCard} from '../../../../jest/categoryCard';
import {listReferenceEntries} from '../../../content/referenceEntries';
import {buildTabRows} from '../buildRows';

describe('the TI-RADS sheet', () => {
  beforeEach(async () => {
    await launchCard('tirads', {});
    await pressButton('Definitions');
  });

  test.each([
    ['Categories', /FNA at 25 mm or more/],
    ['Terms', /^Small cystic spaces make up/],
    ['Scope', /^Children, and the question/],
    ['Scope', /^Tessler FN/],
  ])('%s shows %p', async (tabName, expectedText) => {
    await pressControl('radio', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['Highly suspicious', 'Suspicious lymph node'])('one search finds %j', async title => {
    await typeText('Search TI-RADS', 'suspicious');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

test.each(systems)('the tabs of $id list every category, modifier and term', system => {
  const rows = [...buildTabRows(system, 'categories'), ...buildTabRows(system, 'terms')];

  expect(new Set(rows.flatMap(row => row.entry?.key ?? []))).toEqual(
    new Set(listReferenceEntries(system).map(entry => entry.key)),
  );
});

test('the algorithm in use on the card comes first', () => {
  const system = getSystem('orads');

  expect(buildTabRows(system, 'categories', system.editions[1].id)[0].heading).toBe('O-RADS MRI');
});
