module.exports = {
  bracketSameLine: true,
  bracketSpacing: false,
  arrowParens: 'avoid',
  printWidth: 120,
  singleQuote: true,
  trailingComma: 'all',
};
