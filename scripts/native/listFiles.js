const fs = require('node:fs');
const path = require('node:path');

/** Returns the forward-slash paths under `directory`, at any depth, whose extension is in `extensions`. */
function listFiles(directory, extensions) {
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(relativePath => extensions.includes(path.extname(relativePath)))
    .map(relativePath => path.posix.join(directory, ...relativePath.split(path.sep)));
}

module.exports = {listFiles};
