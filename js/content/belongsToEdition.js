/** Returns true when a category, modifier reference or definition belongs to `edition`. */
export function belongsToEdition(record, edition) {
  return record.editionIds?.includes(edition.id) ?? true;
}
