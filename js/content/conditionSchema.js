import * as v from 'valibot';
import {createListSchema, textSchema} from './schemaParts';

// The cross-reference check compares `value` with the operand's type.
const comparisonSchema = v.strictObject({
  inputId: v.string(),
  op: v.picklist(['eq', 'neq', 'gte', 'lt', 'in']),
  value: v.unknown(),
});

export const conditionSchema = v.lazy(condition => {
  if (condition?.all) {
    return allSchema;
  }
  return condition?.any ? anySchema : comparisonSchema;
});

const allSchema = v.strictObject({all: createListSchema(conditionSchema)});
const anySchema = v.strictObject({any: createListSchema(conditionSchema)});

export const optionalConditionSchema = v.optional(conditionSchema);

export const conditionalTextSchema = v.strictObject({when: optionalConditionSchema, text: textSchema});
