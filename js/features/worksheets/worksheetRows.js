import moment from 'moment';
import {strings} from './strings';

/** Timestamps are UTC ISO strings, so they compare as text. */
export function sortNewestFirst(worksheets) {
  return [...worksheets].sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

/** Returns `{heading, isLast}` for the row at `index` of `sortedWorksheets`. Only a section's first row has a heading. */
export function describeSectionRow(sortedWorksheets, index) {
  const startOfToday = moment().startOf('day').toISOString();
  const [previousHeading, heading, nextHeading] = [index - 1, index, index + 1]
    .map(rowIndex => sortedWorksheets[rowIndex])
    .map(worksheet => worksheet && (worksheet.updatedAt >= startOfToday ? strings.today : strings.earlier));
  return {heading: heading === previousHeading ? undefined : heading, isLast: heading !== nextHeading};
}

/** Returns the texts of a row. They show the category as saved; `system` is undefined when it is no longer bundled. */
export function describeWorksheet(worksheet, system) {
  const {label, categoryCode, displayCode, additionalFindings = []} = worksheet;
  const systemName = system?.name ?? strings.unknownSystem;
  const badgeText =
    system?.categories.find(category => category.categoryCode === categoryCode)?.badgeText ?? categoryCode;
  // Moment's own ISO parser would take half of this function's time.
  const updatedAt = moment(new Date(worksheet.updatedAt));
  const subtitleParts = [
    systemName,
    !categoryCode && strings.incomplete,
    displayCode !== categoryCode && displayCode,
    additionalFindings.length > 0 && strings.findingCount(additionalFindings.length + 1),
    updatedAt.format(updatedAt.isSame(moment(), 'day') ? 'LT' : 'll'),
  ];
  return {title: label || strings.untitled(systemName), subtitle: subtitleParts.filter(Boolean).join(' · '), badgeText};
}
