const {checkCodegen} = require('./native/checkCodegen');
const {checkSyntax} = require('./native/checkSyntax');
const {checkXcodeProject} = require('./native/checkXcodeProject');

function reportResult(description, errorMessages) {
  if (errorMessages.length === 0) {
    console.log(`PASS ${description}`);
    return;
  }
  console.error([`FAIL ${description}`, ...errorMessages].join('\n  '));
  process.exitCode = 1;
}

reportResult('The native modules implement the Codegen interfaces', checkCodegen());
reportResult('The Swift and Kotlin sources parse', checkSyntax());
reportResult('The Xcode target includes every source and resource', checkXcodeProject());
