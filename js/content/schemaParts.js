import * as v from 'valibot';

export const textSchema = v.pipe(v.string(), v.nonEmpty());
export const textsSchema = v.array(textSchema);
export const optionalTextSchema = v.optional(textSchema);
export const optionalTextsSchema = v.optional(textsSchema);
export const optionalFlagSchema = v.optional(v.boolean());
export const dateSchema = v.pipe(v.string(), v.isoDate());

export function createListSchema(itemSchema) {
  return v.pipe(v.array(itemSchema), v.nonEmpty());
}

export function createOptionalListSchema(itemSchema) {
  return v.optional(v.array(itemSchema), []);
}

/** Returns the output of `schema`, or throws an Error that names the path of each issue. */
export function parseContent(schema, source) {
  const result = v.safeParse(schema, source);
  if (!result.success) {
    throw new Error(result.issues.map(issue => `${v.getDotPath(issue)}: ${issue.message}`).join('\n'));
  }
  return result.output;
}

/** Returns a text field of a `source` that failed validation, or '' when it has none. */
export function readText(source, fieldName) {
  return typeof source?.[fieldName] === 'string' ? source[fieldName] : '';
}
