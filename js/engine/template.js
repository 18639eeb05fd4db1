const TOKEN_PATTERN = /\{\w+\}|[[\]{}]|[^[\]{}]+/g;

/** Parses `template` into a segment: an array of literal strings, `{placeholderId}` records and nested segments. */
export function parseTemplate(template) {
  const openSegments = [[]];
  (template.match(TOKEN_PATTERN) ?? []).forEach(token => {
    const segment = openSegments[openSegments.length - 1];
    if (token === '[') {
      const nestedSegment = [];
      segment.push(nestedSegment);
      openSegments.push(nestedSegment);
    } else if (token === ']' && openSegments.length > 1) {
      openSegments.pop();
    } else if (token === ']' || token === '{' || token === '}') {
      throw new Error(`Template "${template}" has an unmatched "${token}"`);
    } else {
      segment.push(token.startsWith('{') ? {placeholderId: token.slice(1, -1)} : token);
    }
  });
  if (openSegments.length > 1) {
    throw new Error(`Template "${template}" has an unmatched "["`);
  }
  return openSegments[0];
}

export function listPlaceholderIds(template) {
  return parseTemplate(template)
    .flat(Infinity)
    .flatMap(part => part.placeholderId ?? []);
}

function renderParts(segment, getText) {
  return segment.map(part => {
    if (Array.isArray(part)) {
      return renderOptionalSegment(part, getText);
    }
    return part.placeholderId ? getText(part.placeholderId) : part;
  });
}

function renderOptionalSegment(segment, getText) {
  const texts = renderParts(segment, getText);
  const hasEmptyPlaceholder = segment.some((part, index) => part.placeholderId && texts[index] === '');
  return hasEmptyPlaceholder ? '' : texts.join('');
}

/** Replaces each `{id}` with `getText(id)`, and drops each `[segment]` in which one of its own placeholders is empty. */
export function renderTemplate(template, getText) {
  return renderParts(parseTemplate(template), getText).join('');
}
