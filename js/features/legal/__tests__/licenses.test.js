import licenses from '../../../../assets/licenses.json';
import packageInfo from '../../../../package.json';

test('lists the license of every runtime dependency', () => {
  expect(licenses.map(license => license.name)).toEqual(expect.arrayContaining(Object.keys(packageInfo.dependencies)));
});
