function buildCategoryEntry(system, category) {
  const {categoryCode, name, label, keywords = []} = category;
  // Lets "lirads 5" find LR-5.
  const numberedName = `${system.name} ${categoryCode.replace(/^\D+(?=\d)/, '')}`;
  return {
    ...category,
    kind: 'category',
    key: `category:${categoryCode}`,
    title: name,
    numberedName,
    management: category.nextStep,
    names: [name, categoryCode, numberedName, label, ...keywords],
    details: [category.summary, category.riskText, category.nextStep],
  };
}

function buildModifierEntry({id, reference, nextStep, riskLevel}) {
  const {badgeText, label, summary, management = nextStep, keywords = []} = reference;
  return {
    ...reference,
    kind: 'modifier',
    key: `modifier:${id}`,
    title: label,
    riskLevel,
    management,
    names: [label, badgeText, ...keywords],
    details: [summary, management],
  };
}

function buildTermEntry(definition) {
  const {id, term, body, keywords = []} = definition;
  return {...definition, kind: 'term', key: `term:${id}`, title: term, names: [term, ...keywords], details: [body]};
}

/** Returns the categories, modifiers and terms of `system` in one shape. Search matches `names`, then `details`. */
export function listReferenceEntries(system) {
  return [
    ...system.categories.map(category => buildCategoryEntry(system, category)),
    ...system.modifiers.filter(modifier => modifier.reference).map(buildModifierEntry),
    ...system.definitions.map(buildTermEntry),
  ];
}
