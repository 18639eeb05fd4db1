export const strings = {
  title: 'Definitions',
  searchPlaceholder: systemName => `Search ${systemName}`,
  noMatchesHint: 'The search covers this system’s categories, modifiers and terms. Try a shorter word.',
  tabs: [
    {value: 'categories', label: 'Categories'},
    {value: 'terms', label: 'Terms'},
    {value: 'scope', label: 'Scope'},
  ],
  allAlgorithms: 'All algorithms',
  modifiers: 'Modifiers',
  management: 'Management',
  appliesTo: 'Applies to',
  exclusions: 'Does not apply to',
};
