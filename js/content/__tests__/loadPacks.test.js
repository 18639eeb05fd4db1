import {packs, systems} from '../../../dev/bundledContent';
import {PACK_SOURCES} from '../../../json/packs';
import {loadPracticePack, loadQuestionPack} from '../loadPacks';
import {QUESTION_TAGS} from '../packSchema';

const questionPacks = packs.filter(pack => !pack.isPractice);
const questions = questionPacks.flatMap(pack => pack.questions);
const getFraction = isCounted => questions.filter(isCounted).length / questions.length;

test.each(packs)('$id passes validation', pack => {
  expect(pack.contentError).toBeUndefined();
});

test.each(questionPacks)('$id has 10 questions', pack => {
  expect(pack.questions).toHaveLength(10);
});

test.each(questionPacks)('$id uses every tag', pack => {
  expect(new Set(pack.questions.map(question => question.tag))).toEqual(new Set(QUESTION_TAGS));
});

test.each([...systems.map(system => system.id), undefined])('systemId %s has at least two packs', systemId => {
  expect(questionPacks.filter(pack => pack.systemId === systemId).length).toBeGreaterThanOrEqual(2);
});

test.each([0, 1, 2, 3])('always choosing option %d scores below 30%%', optionIndex => {
  expect(getFraction(question => question.correctIndex === optionIndex)).toBeLessThan(0.3);
});

test('always choosing the longest option scores below 30%', () => {
  const isAnswerLongest = ({options, correctIndex}) =>
    options.every((option, index) => index === correctIndex || option.length < options[correctIndex].length);

  expect(getFraction(isAnswerLongest)).toBeLessThan(0.3);
});

test.each([
  [{correctIndex: 4}, 'correctIndex'],
  [{options: ['Only one'], correctIndex: 0}, 'options'],
  [{tag: 'trivia'}, 'tag'],
  [{systemId: 'birads'}, 'birads'],
  [{id: 'tiradsPitfalls-02'}, 'Duplicate question id'],
])('a question with %j makes its pack unavailable', (changes, expectedMessage) => {
  const [firstQuestion, ...otherQuestions] = PACK_SOURCES.tiradsPitfalls.questions;
  const source = {...PACK_SOURCES.tiradsPitfalls, questions: [{...firstQuestion, ...changes}, ...otherQuestions]};

  expect(loadQuestionPack(source.id, source, systems)).toMatchObject({
    isAvailable: false,
    contentError: expect.stringContaining(expectedMessage),
  });
});

test('the practice cases of an unavailable system are unavailable', () => {
  const practiceCases = [{id: 'case-01', tag: 'pearl', inputs: {}}];

  expect(loadPracticePack({id: 'example', isAvailable: false}, practiceCases).isAvailable).toBe(false);
});
