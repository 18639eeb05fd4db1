const fs = require('node:fs');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const {listFiles} = require('./listFiles');

registerDynamicLanguage({kotlin, swift});

function findErrorNodes(node) {
  // The parser recovers from a missing token by inserting an empty leaf instead of an ERROR node.
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken ? [node] : node.children().flatMap(findErrorNodes);
}

function checkFile(language, filePath) {
  const rootNode = parse(language, fs.readFileSync(filePath, 'utf8')).root();
  return findErrorNodes(rootNode).map(node => `${filePath}:${node.range().start.line + 1} has a syntax error`);
}

/** Returns an error message for each Swift or Kotlin syntax error. Types and API names are not checked. */
function checkSyntax() {
  return [
    ...listFiles('ios/StratumRads', ['.swift']).flatMap(filePath => checkFile('swift', filePath)),
    ...listFiles('android/app/src', ['.kt']).flatMap(filePath => checkFile('kotlin', filePath)),
  ];
}

module.exports = {checkSyntax};
