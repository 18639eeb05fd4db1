import {systems} from '../../../dev/bundledContent';
import {evaluateExam} from '../../engine/evaluateExam';
import {createExam} from '../../engine/exam';
import {formatExamImpression} from '../../engine/formatExamImpression';

describe.each(systems)('$id impression', system => {
  test.each(require(`./fixtures/impressions/${system.id}.json`))('$name', ({findings, expectedParagraphs}) => {
    const examResult = evaluateExam(system, createExam(system, findings));

    expect(formatExamImpression(system, examResult)).toBe(expectedParagraphs.join('\n\n'));
  });
});
