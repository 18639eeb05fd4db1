import {packs, systems} from '../../../../dev/bundledContent';
import {evaluateCategory} from '../../../engine/evaluateCategory';
import {resolveQuestion} from '../resolveQuestion';

const systemsById = new Map(systems.map(system => [system.id, system]));

describe.each(packs.filter(pack => pack.isPractice))('$id', pack => {
  const system = systemsById.get(pack.systemId);
  const questions = pack.questions.map(practiceCase => resolveQuestion(practiceCase, systemsById));
  const getAnswerName = ({inputs}) =>
    system.categoriesByCode.get(evaluateCategory(system, inputs).category.categoryCode).name;

  test('each case has exactly one option with its category, at correctIndex', () => {
    const listAnswerIndexes = question =>
      question.options.flatMap((option, index) => (option === getAnswerName(question) ? index : []));

    expect(questions.map(listAnswerIndexes)).toEqual(questions.map(question => [question.correctIndex]));
  });

  test('each case has at least three different options', () => {
    expect(questions.filter(question => new Set(question.options).size < 3)).toEqual([]);
  });
});
