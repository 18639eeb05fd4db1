const fs = require('node:fs');
const {runReactNative} = require('../runReactNative');

/** Returns selectors with their parameter types, such as "readPurchases:(RCTPromiseResolveBlock)reject:(…)". */
function findObjectiveCSignatures(source) {
  const declarations = source.match(/^- \(void\)[^;{]+RCTPromiseRejectBlock\)/gm) ?? [];
  return declarations.map(declaration =>
    declaration
      .match(/\w+:\([^)]+\)/g)
      .join('')
      .replace(/\s/g, ''),
  );
}

/** Returns signatures in Kotlin notation, such as "openManagePage(String?, Promise)". */
function findJavaSignatures(source) {
  return [...source.matchAll(/public abstract void (\w+)\(([^)]*)\)/g)].map(([, methodName, parameters]) => {
    const parameterMatches = [...parameters.matchAll(/(@Nullable )?(\w+) \w+/g)];
    const types = parameterMatches.map(([, nullableAnnotation, type]) => (nullableAnnotation ? `${type}?` : type));
    return `${methodName}(${types.join(', ')})`;
  });
}

function findKotlinSignatures(source) {
  return [...source.matchAll(/^ *override fun (\w+)\(([^)]*)\)/gm)].map(([, methodName, parameters]) => {
    const types = [...parameters.matchAll(/: (\w+\??)/g)].map(([, type]) => type);
    return `${methodName}(${types.join(', ')})`;
  });
}

const MODULES = [
  {
    platform: 'ios',
    specPath: 'build/generated/ios/ReactCodegen/BillingSpec/BillingSpec.h',
    findSpecSignatures: findObjectiveCSignatures,
    sourcePath: 'ios/StratumRads/Billing/RCTNativeBilling.mm',
    findSourceSignatures: findObjectiveCSignatures,
  },
  {
    platform: 'android',
    // Only the Gradle task applies codegenConfig.android.javaPackageName.
    specPath: 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBillingSpec.java',
    findSpecSignatures: findJavaSignatures,
    sourcePath: 'android/app/src/main/java/com/stratumrads/billing/BillingModule.kt',
    findSourceSignatures: findKotlinSignatures,
  },
];

function checkModule({platform, specPath, findSpecSignatures, sourcePath, findSourceSignatures}) {
  const outputDirectory = `build/codegen/${platform}`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const expectedSignatures = findSpecSignatures(fs.readFileSync(`${outputDirectory}/${specPath}`, 'utf8'));
  if (expectedSignatures.length === 0) {
    return [`${outputDirectory}/${specPath} declares no methods`];
  }
  const actualSignatures = findSourceSignatures(fs.readFileSync(sourcePath, 'utf8'));
  return expectedSignatures
    .filter(signature => !actualSignatures.includes(signature))
    .map(signature => `${sourcePath} does not implement ${signature}`);
}

/** Runs Codegen and returns an error message for each generated method that a native module lacks. */
function checkCodegen() {
  return MODULES.flatMap(checkModule);
}

module.exports = {checkCodegen};
