import {getPack, packs} from '../../../../dev/bundledContent';
import {buildAttempt} from '../../../../dev/sampleData';
import {getPercentage} from '../progress/attempts';
import {computeAccuracy} from '../progress/computeAccuracy';
import {summarizeAttempts} from '../progress/summarizeAttempts';

const pack = getPack('tiradsPitfalls');
const otherPack = getPack('lungradsPitfalls');
const packsById = new Map(packs.map(eachPack => [eachPack.id, eachPack]));
const summarizePack = attempts => summarizeAttempts(packs, attempts).progressByPackId.get(pack.id);
const listMissedIds = attempts => summarizeAttempts(packs, attempts).missedAnswers.map(({question}) => question.id);

test.each([
  [7, 10, 70],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [0, 10, 0],
])('%d of %d rounds to %d%%', (score, questionCount, expected) => {
  expect(getPercentage(score, questionCount)).toBe(expected);
});

describe('best score', () => {
  test('is that of the best completed attempt', () => {
    expect(
      summarizePack([buildAttempt(pack, {score: 9, ageDays: 2}), buildAttempt(pack, {score: 6})]).bestPercentage,
    ).toBe(90);
  });

  test('ignores an attempt in progress', () => {
    expect(summarizePack([buildAttempt(pack, {score: 5, answerCount: 5})]).bestPercentage).toBeUndefined();
  });

  test('uses the question count that the attempt had', () => {
    const shorterPack = {...pack, version: '0', questions: pack.questions.slice(0, 5)};

    expect(summarizePack([buildAttempt(shorterPack, {score: 4})]).bestPercentage).toBe(80);
  });
});

describe('Review missed', () => {
  test('gathers wrong answers across packs', () => {
    expect(listMissedIds([buildAttempt(pack, {score: 9}), buildAttempt(otherPack, {score: 9})])).toEqual([
      'lungradsPitfalls-10',
      'tiradsPitfalls-10',
    ]);
  });

  test('uses only the latest completed attempt of a pack', () => {
    const attempts = [
      buildAttempt(pack, {score: 0, answerCount: 2, ageDays: 1}),
      buildAttempt(pack, {score: 9, ageDays: 2}),
      buildAttempt(pack, {score: 2, ageDays: 3}),
    ];

    expect(listMissedIds(attempts)).toEqual(['tiradsPitfalls-10']);
  });

  test('omits a question that no longer exists', () => {
    const answers = [{questionId: 'removed', chosenIndex: 0, correct: false}];

    expect(listMissedIds([buildAttempt(pack, {score: 0, answers})])).toEqual([]);
  });

  test('omits the chosen option once the pack has changed', () => {
    expect(
      summarizePack([buildAttempt(pack, {score: 9, packVersion: '0'})]).missedAnswers[0].chosenIndex,
    ).toBeUndefined();
  });

  test('ignores a pack that no longer exists', () => {
    expect(listMissedIds([buildAttempt(pack, {score: 0, packId: 'removed'})])).toEqual([]);
  });
});

test('an attempt with a removed question cannot be resumed', () => {
  const attempt = buildAttempt(pack, {score: 1, answerCount: 1, questionIds: ['tiradsPitfalls-01', 'removed']});

  expect(summarizePack([attempt]).resumableAttempt).toBeUndefined();
});

describe('accuracy', () => {
  test('lists the weakest system first', () => {
    const {bySystem} = computeAccuracy(packsById, [
      buildAttempt(otherPack, {score: 9}),
      buildAttempt(pack, {score: 4}),
    ]);

    expect(bySystem.map(group => group.groupId)).toEqual(['tirads', 'lungrads']);
  });

  test('counts the latest answer to each question', () => {
    const {bySystem} = computeAccuracy(packsById, [
      buildAttempt(pack, {score: 8}),
      buildAttempt(pack, {score: 2, ageDays: 5}),
    ]);

    expect(bySystem).toMatchObject([{correctCount: 8, answerCount: 10}]);
  });

  test('groups answers by tag', () => {
    const {byTag} = computeAccuracy(packsById, [buildAttempt(pack, {score: 1, answerCount: 1})]);

    expect(byTag).toMatchObject([{groupId: pack.questions[0].tag, percentage: 100}]);
  });

  test('counts the questions of a mixed pack for their own systems', () => {
    expect(computeAccuracy(packsById, [buildAttempt(getPack('mixedPitfalls'), {score: 5})]).bySystem).toHaveLength(8);
  });

  test('ignores a pack that no longer exists', () => {
    expect(computeAccuracy(packsById, [buildAttempt(pack, {score: 0, packId: 'removed'})]).bySystem).toEqual([]);
  });
});
