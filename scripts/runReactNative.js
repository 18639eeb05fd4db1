const {execFileSync} = require('node:child_process');

/** Runs the React Native CLI in the working directory. Throws, with the CLI's output, on a nonzero exit code. */
function runReactNative(cliArguments) {
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {encoding: 'utf8'});
}

module.exports = {runReactNative};
