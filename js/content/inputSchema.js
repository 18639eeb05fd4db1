import * as v from 'valibot';
import {conditionalTextSchema, optionalConditionSchema} from './conditionSchema';
import {createListSchema, optionalFlagSchema, optionalTextSchema, optionalTextsSchema, textSchema} from './schemaParts';

const selectionEntries = {
  label: textSchema,
  description: optionalTextSchema,
  points: v.optional(v.number()),
  impressionText: optionalTextSchema,
  illustrationId: optionalTextSchema,
};

const inputEntries = {
  id: textSchema,
  stepOrder: v.number(),
  label: textSchema,
  description: optionalTextSchema,
  section: v.optional(v.picklist(['main', 'advanced', 'report']), 'main'),
  required: v.optional(v.boolean(), false),
  requiredWhen: optionalConditionSchema,
  visibleWhen: optionalConditionSchema,
  parentInputId: optionalTextSchema,
  helpText: optionalTextSchema,
  helpNotes: v.optional(v.array(conditionalTextSchema)),
  definitionIds: optionalTextsSchema,
};

const choiceSchema = v.strictObject({
  ...inputEntries,
  kind: v.literal('choice'),
  isDropdown: optionalFlagSchema,
  options: createListSchema(v.strictObject({...selectionEntries, value: textSchema, isRare: optionalFlagSchema})),
});

const numberSchema = v.strictObject({
  ...inputEntries,
  kind: v.literal('number'),
  unit: optionalTextSchema,
  min: v.number(),
  max: v.number(),
  isInteger: optionalFlagSchema,
  confirmBelowMm: v.optional(v.number()),
  meanOf: optionalTextsSchema,
});

const toggleSchema = v.strictObject({
  ...inputEntries,
  ...selectionEntries,
  kind: v.literal('toggle'),
  group: optionalTextSchema,
});

export const inputSchema = v.variant('kind', [toggleSchema, choiceSchema, numberSchema]);
