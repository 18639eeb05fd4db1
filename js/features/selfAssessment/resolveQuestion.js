import {belongsToEdition} from '../../content/belongsToEdition';
import {evaluateCategory} from '../../engine/evaluateCategory';
import {explainResult, formatPoints, listAnswers} from '../../engine/explainResult';
import {joinSentences, joinWithAnd, lowerFirstLetter} from '../../engine/sentences';
import {strings} from './strings';

const OPTION_COUNT = 4;
const NOT_APPLICABLE_CODE = 'N/A';

/** Returns OPTION_COUNT consecutive categories that contain `answer`. A hash of `caseId` sets the start index. */
function pickCategories(categories, answer, caseId) {
  const answerIndex = categories.indexOf(answer);
  const minStart = Math.max(0, answerIndex - OPTION_COUNT + 1);
  const maxStart = Math.max(0, Math.min(answerIndex, categories.length - OPTION_COUNT));
  const hash = Array.from(caseId).reduce((sum, character) => sum + character.codePointAt(0), 0);
  const start = minStart + (hash % (maxStart - minStart + 1));
  return categories.slice(start, start + OPTION_COUNT);
}

/** Returns three paragraphs: the category, the reason and the next step. */
function buildExplanation(system, evaluation, answer) {
  const pointsText = formatPoints(system, evaluation);
  const {reasons, adjustments} = explainResult(system, evaluation);
  const pointTerms = reasons
    .filter(({points}) => points > 0)
    .map(({input, points}) => strings.pointTerm(points, lowerFirstLetter(input.label)));
  return [
    `${answer.name}${pointsText && ` (${pointsText})`}: ${lowerFirstLetter(answer.label)}.`,
    joinSentences([
      pointTerms.length > 0 && strings.practicePoints(joinWithAnd(pointTerms)),
      ...(adjustments.length > 0 ? adjustments : [answer.summary]),
    ]),
    strings.practiceNextStep(lowerFirstLetter(evaluation.category.nextStep)),
  ].join('\n\n');
}

function buildPracticeQuestion(system, practiceCase) {
  const evaluation = evaluateCategory(system, practiceCase.inputs);
  const {category, edition} = evaluation;
  const answer = system.categoriesByCode.get(category.categoryCode);
  const isDistractor = other =>
    belongsToEdition(other, edition) && other.isReportable && other.categoryCode !== NOT_APPLICABLE_CODE;
  const candidates = system.categories.filter(other => other === answer || isDistractor(other));
  const optionCategories = pickCategories(candidates, answer, practiceCase.id);
  return {
    ...practiceCase,
    stem: strings.practiceStem(edition.name),
    caseAnswers: listAnswers(evaluation),
    options: optionCategories.map(({name}) => name),
    correctIndex: optionCategories.indexOf(answer),
    explanation: buildExplanation(system, evaluation, answer),
  };
}

/** Returns `question` with its stem, options and explanation. For a practice case the engine supplies them. */
export function resolveQuestion(question, systemsById) {
  return question.inputs ? buildPracticeQuestion(systemsById.get(question.systemId), question) : question;
}
