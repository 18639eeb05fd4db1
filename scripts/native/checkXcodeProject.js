const fs = require('node:fs');
const path = require('node:path');
const {listFiles} = require('./listFiles');

const PROJECT_PATH = 'ios/StratumRads.xcodeproj/project.pbxproj';

/** Returns the object id that starts the first line of section `sectionName` to contain `text`, or undefined. */
function findObjectId(project, sectionName, text) {
  const startIndex = project.indexOf(`/* Begin ${sectionName} section */`);
  const endIndex = project.indexOf(`/* End ${sectionName} section */`);
  const lines = project.slice(startIndex, endIndex).split('\n');
  return lines.find(line => line.includes(text))?.match(/[0-9A-F]{24}/)[0];
}

function checkFile(project, filePath, phaseName) {
  // The app's groups have no path of their own, so each file reference is relative to ios/.
  const referenceId = findObjectId(project, 'PBXFileReference', `path = ${path.posix.relative('ios', filePath)};`);
  if (!referenceId) {
    return [`${filePath} has no PBXFileReference`];
  }
  if (!findObjectId(project, 'PBXGroup', referenceId)) {
    return [`${filePath} is in no PBXGroup`];
  }
  const buildFileId = findObjectId(project, 'PBXBuildFile', `fileRef = ${referenceId}`);
  if (!buildFileId || !findObjectId(project, phaseName, buildFileId)) {
    return [`${filePath} is not in the ${phaseName}`];
  }
  return [];
}

/** Returns an error message for each source or resource file that the Xcode target does not build. */
function checkXcodeProject() {
  // Quotation marks around a pbxproj value are optional.
  const project = fs.readFileSync(PROJECT_PATH, 'utf8').replaceAll('"', '');
  const sourcePaths = listFiles('ios/StratumRads', ['.swift', '.m', '.mm']);
  const resourcePaths = [
    ...listFiles('ios/StratumRads', ['.storyboard', '.xcassets', '.xcprivacy']),
    ...listFiles('assets/fonts', ['.ttf']),
  ];
  return [
    ...sourcePaths.flatMap(filePath => checkFile(project, filePath, 'PBXSourcesBuildPhase')),
    ...resourcePaths.flatMap(filePath => checkFile(project, filePath, 'PBXResourcesBuildPhase')),
  ];
}

module.exports = {checkXcodeProject};
