import {PACK_SOURCES} from '../../json/packs';
import {PRACTICE_CASE_SOURCES} from '../../json/practiceCases';
import {listDuplicateErrors} from './listDuplicateErrors';
import {packSchema, practiceCasesSchema} from './packSchema';
import {parseContent, readText} from './schemaParts';

function buildPack(pack, systems) {
  const questions = pack.questions.map(question => ({systemId: pack.systemId, ...question, packId: pack.id}));
  const questionIds = questions.map(question => question.id);
  const errors = [
    ...listDuplicateErrors('question id', questionIds),
    ...questions
      .filter(question => !systems.some(system => system.id === question.systemId))
      .map(question => `Question "${question.id}" references unknown or unavailable systemId "${question.systemId}"`),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  const questionsById = new Map(questions.map(question => [question.id, question]));
  return {...pack, isAvailable: true, questions, questionsById};
}

function buildUnavailablePack(pack, error) {
  return {...pack, isAvailable: false, contentError: error.message, questions: [], questionsById: new Map()};
}

export function loadQuestionPack(packId, source, systems) {
  try {
    return buildPack({...parseContent(packSchema, source), id: packId}, systems);
  } catch (error) {
    return buildUnavailablePack({id: packId, title: readText(source, 'title'), systemId: source?.systemId}, error);
  }
}

/** The practice cases of a system form a pack whose questions hold `inputs` in place of a stem and options. */
export function loadPracticePack(system, source) {
  const pack = {id: `${system.id}Practice`, systemId: system.id, version: system.contentVersion, isPractice: true};
  try {
    const questions = parseContent(practiceCasesSchema, source);
    return buildPack({...pack, questions}, system.isAvailable ? [system] : []);
  } catch (error) {
    return buildUnavailablePack(pack, error);
  }
}

/** Validates the bundled packs. One that fails has `isAvailable: false` and a `contentError` message. */
export function loadPacks(systems) {
  return [
    ...Object.entries(PACK_SOURCES).map(([packId, source]) => loadQuestionPack(packId, source, systems)),
    ...systems.map(system => loadPracticePack(system, PRACTICE_CASE_SOURCES[system.id])),
  ];
}
