export const PRODUCT_IDS = {annual: 'com.stratumrads.annual', monthly: 'com.stratumrads.monthly'};
