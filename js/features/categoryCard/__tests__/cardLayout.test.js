import {planCardLayout} from '../result/cardLayout';

const PHONE = {contentWidth: 358, height: 844, bottomPadding: 34};
const SMALL_PHONE = {contentWidth: 288, height: 568, bottomPadding: 16};

function buildResult(nextStep) {
  return {
    summary: {
      badgeText: '3',
      title: 'Lung-RADS 3',
      label: 'Probably benign',
      riskText: 'Malignancy risk 1–2%',
      nextStep,
    },
  };
}

test.each([PHONE, SMALL_PHONE])('shows a short next step in full at height $height', layout => {
  expect(planCardLayout(buildResult('Low-dose CT in 6 months.'), layout, 1)).toEqual({isCompact: false});
});

test('clamps a long next step to three lines', () => {
  expect(planCardLayout(buildResult('Low-dose CT in 6 months. '.repeat(10)), PHONE, 1)).toEqual({
    isCompact: false,
    clampedLineCount: 3,
  });
});

test('shrinks to one row with large text on a small screen', () => {
  expect(planCardLayout(buildResult('Low-dose CT in 6 months.'), SMALL_PHONE, 1.5)).toEqual({isCompact: true});
});
