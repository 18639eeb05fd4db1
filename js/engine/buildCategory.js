import {joinSentences} from './sentences';

/** In ascending order. */
export const RISK_LEVELS = ['neutral', 'low', 'intermediate', 'high', 'veryHigh'];

function getHighestRiskLevel(riskLevels) {
  return RISK_LEVELS[Math.max(...riskLevels.map(riskLevel => RISK_LEVELS.indexOf(riskLevel)))];
}

/** Combines a category's defaults, the overrides of the matching `rule`, and the matching `modifiers`. */
export function buildCategory(system, rule, modifiers) {
  const category = system.categoriesByCode.get(rule.categoryCode);
  const codeSuffix = modifiers.map(({code}) => (code ? system.modifierSeparator + code : '')).join('');
  const ruleNextStep = rule.nextStep ?? category.nextStep;
  return {
    categoryCode: category.categoryCode,
    displayCode: category.categoryCode + codeSuffix,
    displayName: category.name + codeSuffix,
    badgeText: category.badgeText,
    label: rule.label ?? category.label,
    riskLevel: getHighestRiskLevel([
      rule.riskLevel ?? category.riskLevel,
      ...modifiers.map(({riskLevel}) => riskLevel),
    ]),
    riskText: rule.riskText ?? category.riskText,
    ruleNextStep,
    nextStep: joinSentences([ruleNextStep, ...modifiers.map(({nextStep}) => nextStep)]),
    impressionTemplate: rule.impressionTemplate ?? category.impressionTemplate,
    isReportable: category.isReportable,
  };
}
