/** Joins the non-empty `texts`, printing identical ones once. */
export function joinSentences(texts) {
  return [...new Set(texts.filter(Boolean))].join(' ');
}

export function splitSentences(text) {
  return text.match(/\S.*?(\.(?= [A-Z])|$)/g);
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Lowers the first letter of `text` unless it begins an abbreviation such as "ACS". */
export function lowerFirstLetter(text) {
  return text.replace(/^[A-Z](?=[a-z ])/, letter => letter.toLowerCase());
}

/** Fixes what substitution cannot know: spacing, the article before a number ("an 8 mm") and sentence capitals. */
export function normalizeSentences(text) {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,;:])/g, '')
    .trim()
    .replace(/(^| )a (?=(8\d*|11|18)\b)/g, '$1an ')
    .replace(/(^|\. )([a-z])(?![A-Z])/g, (match, boundary, letter) => boundary + letter.toUpperCase());
}
