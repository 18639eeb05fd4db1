export const strings = {
  settings: 'Settings',
  searchPlaceholder: 'System, category or term',
  noMatchesHint: 'Try an organ, a category such as 4A, or a term such as washout.',
  moreResults: count => `${count} more. Keep typing to narrow the list.`,
  entryKinds: {modifier: 'Modifier', term: 'Term'},
  matches: name => `matches “${name}”`,
  selfAssessment: 'Self-Assessment',
  toReview: count => `${count} to review`,
  savedWorksheets: 'Saved Worksheets',
};
