const DEV_IMPORTS = {group: ['**/dev/**'], message: 'Release code must not import dev/.'};
const ASYNC_STORAGE_IMPORTS = {
  group: ['@react-native-async-storage/*'],
  message: 'Only js/storage imports AsyncStorage.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native*', '@react-native*/**', '@react-navigation/*'],
  message: 'js/engine must load in plain Node.',
};

function forbidDirectories(...directoryNames) {
  return {
    group: directoryNames.map(directoryName => `**/${directoryName}/**`),
    message: 'Imports point from features to components, billing, storage and content, and from those to engine.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    excludedFiles: ['**/__tests__/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}]},
  };
}

const SCREEN_DIRECTORIES = ['features', 'navigation'];
const VIEW_DIRECTORIES = [...SCREEN_DIRECTORIES, 'components', 'theme'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'vendor/', 'ios/Pods/', '!.eslintrc.js', '!.prettierrc.js'],
  overrides: [
    {files: ['js/billing/NativeBilling.js'], parser: 'hermes-eslint'},
    {files: ['jest/**'], env: {jest: true}},
    {files: ['dev/*.web.js', 'e2e/**', 'bench/**'], env: {browser: true}},
    {files: ['scripts/**'], env: {node: true}},
    restrictImports('js', [ASYNC_STORAGE_IMPORTS]),
    restrictImports('js/{components,theme}', [ASYNC_STORAGE_IMPORTS, forbidDirectories(...SCREEN_DIRECTORIES)]),
    restrictImports('js/billing', [ASYNC_STORAGE_IMPORTS, forbidDirectories(...VIEW_DIRECTORIES)]),
    restrictImports('js/storage', [forbidDirectories(...VIEW_DIRECTORIES, 'billing')]),
    restrictImports('js/content', [
      ASYNC_STORAGE_IMPORTS,
      forbidDirectories(...VIEW_DIRECTORIES, 'billing', 'storage'),
    ]),
    restrictImports('js/engine', [
      REACT_IMPORTS,
      forbidDirectories(...VIEW_DIRECTORIES, 'billing', 'storage', 'content'),
    ]),
  ],
};
