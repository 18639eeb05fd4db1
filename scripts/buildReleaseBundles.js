const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {runReactNative} = require('./runReactNative');

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function assertNoDevModules(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  // If Metro changed its path format, the filter below would match nothing and pass.
  if (!sources.includes(path.resolve('index.js'))) {
    throw new Error(`${sourceMapPath} does not list index.js by its absolute path`);
  }
  const devSources = sources.filter(source => source.startsWith(path.resolve('dev') + path.sep));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`);
  }
}

function buildReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // The Xcode and Gradle builds also leave minification to Hermes.
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  assertNoDevModules(sourceMapPath);
  execFileSync(HERMESC_PATHS[process.platform], ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMegabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode, no module from dev/`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
buildReleaseBundle('ios');
buildReleaseBundle('android');
