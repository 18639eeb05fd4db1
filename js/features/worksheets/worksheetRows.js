import moment from 'moment';
import {strings} from './strings';

function buildSectionRows(heading, worksheets) {
  const rows = worksheets.map((worksheet, index) => ({
    key: worksheet.id,
    worksheet,
    isFirst: index === 0,
    isLast: index === worksheets.length - 1,
  }));
  return rows.length > 0 ? [{key: heading, heading}, ...rows] : [];
}

/** Returns heading and worksheet rows, newest first. Timestamps are UTC ISO strings, so they sort as text. */
export function buildWorksheetRows(worksheets) {
  const startOfToday = moment().startOf('day').toISOString();
  const newestFirst = [...worksheets].sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  const todayWorksheets = newestFirst.filter(worksheet => worksheet.updatedAt >= startOfToday);
  return [
    ...buildSectionRows(strings.today, todayWorksheets),
    ...buildSectionRows(strings.earlier, newestFirst.slice(todayWorksheets.length)),
  ];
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
