// Writes assets/licenses.json from the packages in the release bundles. Run `npm run build:bundles` first.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const SOURCE_MAP_PATHS = ['build/bundles/ios.bundle.map', 'build/bundles/android.bundle.map'];
const ASSET_LICENSES = [
  {name: 'Inter', licenseId: 'OFL-1.1', filePath: 'assets/licenses/Inter.txt'},
  {name: 'Health Icons', licenseId: 'MIT', filePath: 'assets/licenses/HealthIcons.txt'},
  {name: 'Material Design Icons', licenseId: 'Apache-2.0', filePath: 'assets/licenses/MaterialDesignIcons.txt'},
];

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

/** Joins hard-wrapped lines, so that the text wraps at the width of the screen. */
function readLicenseText(filePath) {
  const paragraphs = fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function listBundledPackageNames() {
  const sources = SOURCE_MAP_PATHS.flatMap(sourceMapPath => readJson(sourceMapPath).sources);
  const names = sources.flatMap(source => source.match(/node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? []);
  return [...new Set([...names, ...Object.keys(dependencies)])].sort();
}

function describePackage(name) {
  const directory = path.join('node_modules', name);
  const {license: licenseId} = readJson(path.join(directory, 'package.json'));
  const fileName = fs.readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  return {
    name,
    licenseId,
    text: fileName ? readLicenseText(path.join(directory, fileName)) : `Released under the ${licenseId} license.`,
  };
}

const licenses = [
  ...ASSET_LICENSES.map(({filePath, ...license}) => ({...license, text: readLicenseText(filePath)})),
  ...listBundledPackageNames().map(describePackage),
];
fs.writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
