import {loadSystem} from '../js/content/loadSystem';

const compare = (inputId, op, value) => ({inputId, op, value});
const buildCategory = (categoryCode, riskLevel, label, nextStep) => ({
  categoryCode,
  badgeText: categoryCode,
  riskLevel,
  label,
  summary: 'Summary.',
  riskText: `${label} risk`,
  nextStep,
});

/** Returns the files of a small, invented system. Each call gives a new copy, which a test may change. */
export function buildExampleSource() {
  return {
    system: {
      id: 'example',
      name: 'Example-RADS',
      scope: 'Example',
      contentVersion: '1',
      sourcePublishedOn: '2020-01-01',
      sortOrder: 1,
      iconId: 'lungs',
      keywords: [],
      showsPoints: true,
      pointsTemplate: '{totalPoints} points',
      modifierSeparator: '/',
      editions: [
        {
          id: 'first',
          name: 'Example-RADS v1',
          shortName: 'v1',
          codePrefix: 'Example ',
          issuingBody: 'Example Society',
          publishedText: '2020',
          citation: 'Citation.',
          url: 'https://example.com',
          appliesTo: 'Examples.',
          exclusions: 'Patients.',
        },
      ],
    },
    inputs: [
      {
        id: 'lesionType',
        stepOrder: 10,
        kind: 'choice',
        label: 'Type',
        required: true,
        options: [
          {value: 'cyst', label: 'Cyst', points: 0, impressionText: 'cyst'},
          {value: 'mass', label: 'Mass', points: 2, impressionText: 'mass'},
          {value: 'other', label: 'Other'},
        ],
      },
      {
        id: 'hasRim',
        stepOrder: 20,
        kind: 'toggle',
        label: 'Rim',
        points: 1,
        impressionText: 'a rim',
        visibleWhen: compare('lesionType', 'eq', 'mass'),
      },
      {
        id: 'sizeMm',
        stepOrder: 30,
        kind: 'number',
        label: 'Size',
        unit: 'mm',
        min: 1,
        max: 300,
        requiredWhen: compare('lesionType', 'eq', 'mass'),
      },
      {id: 'priorSizeMm', stepOrder: 40, kind: 'number', label: 'Prior size', unit: 'mm', min: 1, max: 300},
    ],
    rules: {
      derivedValues: [
        {id: 'totalPoints', kind: 'sum', inputIds: ['lesionType', 'hasRim']},
        {id: 'growthMm', kind: 'difference', inputIds: ['sizeMm', 'priorSizeMm']},
        {id: 'sizeBand', kind: 'table', rows: [{when: compare('sizeMm', 'gte', 10), value: 'large'}]},
      ],
      constraints: [
        {when: compare('priorSizeMm', 'gte', 200), inputId: 'priorSizeMm', message: 'Check the prior size.'},
      ],
      rules: [
        {id: 'small', priority: 30, when: compare('lesionType', 'in', ['cyst', 'mass']), categoryCode: 'A'},
        {id: 'veryLarge', priority: 10, when: compare('sizeMm', 'gte', 50), categoryCode: 'B', nextStep: 'Operate.'},
        {
          id: 'largeOrRimmed',
          priority: 20,
          when: {any: [compare('sizeBand', 'eq', 'large'), compare('totalPoints', 'gte', 3)]},
          categoryCode: 'B',
        },
      ],
      modifiers: [
        {id: 'growth', when: compare('growthMm', 'gte', 1.6), code: 'G', nextStep: 'Refer.', riskLevel: 'intermediate'},
      ],
      notes: [{when: compare('categoryCode', 'eq', 'B'), text: 'Category {categoryCode} has a note.'}],
    },
    categories: [buildCategory('A', 'low', 'Low', 'Follow up.'), buildCategory('B', 'high', 'High', 'Biopsy.')],
    impression: {impressionTemplate: '[{sizeMm} mm ]{lesionType}[ with {hasRim}]: {displayName}. {nextStep}'},
    definitions: [{id: 'rim', term: 'Rim', body: 'An edge.'}],
  };
}

export const exampleSystem = loadSystem('example', buildExampleSource());
