import moment from 'moment';
import {evaluateCategory} from '../js/engine/evaluateCategory';
import {DISCLAIMER_VERSION} from '../js/features/legal/strings';
import {KEY_PREFIXES, STORAGE_KEYS} from '../js/storage/storageKeys';

/** A typical finding of each system, in step order. */
export const SAMPLE_INPUTS = {
  lirads: {
    examType: 'ctMri',
    observationType: 'assessFeatures',
    aphe: 'nonrim',
    hasNonperipheralWashout: true,
    sizeMm: 22,
  },
  pirads: {zone: 'peripheral', dwiFinding: 'score3', dceFinding: 'positive'},
  orads: {modality: 'us', usFinding: 'simpleCyst', sizeMm: 42, menopausalStatus: 'postmenopausal'},
  crads: {colonicFinding: 'polyp', sizeMm: 14, extracolonicFinding: 'unimportant'},
  cadrads: {presentation: 'stable', maxStenosis: 'moderate', plaqueBurden: 'p2'},
  lungrads: {findingType: 'solid', noduleStatus: 'baseline', sizeMm: 7},
  tirads: {composition: 'solid', echogenicity: 'hypoechoic', shape: 'widerThanTall', margin: 'smooth', sizeMm: 16},
  bonerads: {modality: 'radiograph', margin: 'ib', periostealReaction: 'none', endostealErosion: 'moderate'},
};

/** The systems whose samples are the five cases in `docs/performance.md`. */
export const REFERENCE_SYSTEM_IDS = ['lungrads', 'tirads', 'lirads', 'pirads', 'cadrads'];

export function buildWorksheet(system, fields) {
  const {inputs = SAMPLE_INPUTS[system.id], updatedAt = moment().toISOString()} = fields;
  const {categoryCode, displayCode, riskLevel} = evaluateCategory(system, inputs).category ?? {};
  return {
    id: fields.label,
    systemId: system.id,
    inputs,
    categoryCode,
    displayCode,
    riskLevel,
    contentVersion: system.contentVersion,
    createdAt: updatedAt,
    updatedAt,
    ...fields,
  };
}

/** Answers the first `answerCount` questions of `pack`, of which the first `score` correctly. */
export function buildAttempt(pack, {score, answerCount = pack.questions.length, ageDays = 1, ...fields}) {
  const answers = pack.questions.slice(0, answerCount).map(({id, correctIndex, options}, index) => ({
    questionId: id,
    chosenIndex: index < score ? correctIndex : (correctIndex + 1) % options.length,
    correct: index < score,
  }));
  const startedAt = moment().subtract(ageDays, 'days').toISOString();
  return {
    id: `${pack.id}-${ageDays}`,
    packId: pack.id,
    packVersion: pack.version,
    questionIds: pack.questions.map(question => question.id),
    answers,
    score,
    startedAt,
    ...(answerCount < pack.questions.length ? {status: 'inProgress'} : {status: 'completed', completedAt: startedAt}),
    ...fields,
  };
}

/** Returns the stored JSON, by key, of a user who has accepted the disclaimer. `rawEntries` are stored as given. */
export function buildStorageEntries({settings, worksheets = [], attempts = [], entitlementCache, rawEntries} = {}) {
  const records = [
    [STORAGE_KEYS.settings, {disclaimerAcceptedVersion: DISCLAIMER_VERSION, ...settings}],
    ...(entitlementCache ? [[STORAGE_KEYS.entitlementCache, entitlementCache]] : []),
    ...worksheets.map(worksheet => [KEY_PREFIXES.worksheet + worksheet.id, worksheet]),
    ...attempts.map(attempt => [KEY_PREFIXES.attempt + attempt.id, attempt]),
  ];
  return {...Object.fromEntries(records.map(([key, record]) => [key, JSON.stringify(record)])), ...rawEntries};
}

export function buildActiveEntitlementCache(ageDays) {
  return {
    active: true,
    inTrial: false,
    checkedAt: moment()
      .subtract(ageDays * 24, 'hours')
      .toISOString(),
  };
}
