import * as v from 'valibot';
import {RISK_LEVELS} from '../engine/buildCategory';

export const SCHEMA_VERSION = 1;
export const MAX_LABEL_LENGTH = 60;
export const MAX_RECENT_SYSTEM_COUNT = 3;
export const TEXT_SCALES = [0.85, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5];
const THEME_NAMES = ['system', 'light', 'dark'];

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const inputsSchema = v.record(v.string(), v.union([v.string(), v.number(), v.boolean()]));

export const settingsSchema = v.object({
  theme: v.optional(v.picklist(THEME_NAMES), 'system'),
  textScale: v.optional(v.pipe(v.number(), v.minValue(TEXT_SCALES[0]), v.maxValue(TEXT_SCALES.at(-1))), 1),
  disclaimerAcceptedAt: v.optional(timestampSchema),
  disclaimerAcceptedVersion: v.optional(v.string()),
  recentSystems: v.optional(v.array(v.string()), []),
});

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});

export const worksheetSchema = v.object({
  id: v.string(),
  systemId: v.string(),
  label: v.string(),
  inputs: inputsSchema,
  additionalFindings: v.optional(v.array(inputsSchema)),
  categoryCode: v.nullish(v.string()),
  displayCode: v.nullish(v.string()),
  riskLevel: v.nullish(v.picklist(RISK_LEVELS)),
  contentVersion: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const attemptSchema = v.object({
  id: v.string(),
  packId: v.string(),
  packVersion: v.string(),
  questionIds: v.pipe(v.array(v.string()), v.nonEmpty()),
  answers: v.array(v.object({questionId: v.string(), chosenIndex: v.number(), correct: v.boolean()})),
  status: v.picklist(['inProgress', 'completed']),
  score: v.number(),
  startedAt: timestampSchema,
  completedAt: v.optional(timestampSchema),
});

export const entitlementCacheSchema = v.object({
  active: v.boolean(),
  productId: v.nullish(v.string()),
  expiresAt: v.nullish(timestampSchema),
  inTrial: v.boolean(),
  willRenew: v.nullish(v.boolean()),
  isExpiryEstimated: v.optional(v.boolean()),
  hasPaymentProblem: v.optional(v.boolean()),
  checkedAt: timestampSchema,
});

export const trialPurchaseSchema = v.object({productId: v.string(), purchaseTime: v.number(), trialPeriod: v.string()});

/** Returns the record in `json`, or null when it is absent, malformed or does not match `schema`. */
export function parseRecord(schema, json) {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}
