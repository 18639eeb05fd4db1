import * as v from 'valibot';
import {createListSchema, dateSchema, optionalTextSchema, textSchema, textsSchema} from './schemaParts';

export const QUESTION_TAGS = ['threshold', 'pitfall', 'pearl'];

const questionSchema = v.pipe(
  v.strictObject({
    id: textSchema,
    systemId: optionalTextSchema,
    stem: textSchema,
    options: v.pipe(textsSchema, v.minLength(2), v.maxLength(5)),
    correctIndex: v.number(),
    explanation: textSchema,
    tag: v.picklist(QUESTION_TAGS),
  }),
  v.check(
    ({options, correctIndex}) => correctIndex in options,
    ({input}) => `correctIndex ${input.correctIndex} is not an index of ${input.options.length} options`,
  ),
  v.check(
    ({options}) => new Set(options).size === options.length,
    ({input}) => `options ${JSON.stringify(input.options)} has a duplicate`,
  ),
);

export const packSchema = v.strictObject({
  id: textSchema,
  systemId: optionalTextSchema,
  title: textSchema,
  version: textSchema,
  addedOn: dateSchema,
  questions: createListSchema(questionSchema),
});

export const practiceCasesSchema = createListSchema(
  v.strictObject({id: textSchema, tag: v.picklist(QUESTION_TAGS), inputs: v.looseObject({})}),
);
