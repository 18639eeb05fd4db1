import moment from 'moment';

const UNITS_BY_DESIGNATOR = {D: 'day', W: 'week', M: 'month', Y: 'year'};

/** Returns text such as "7 days" or "1 month". */
export function formatPeriod(count, unit) {
  return count === 1 ? `1 ${unit}` : `${count} ${unit}s`;
}

/** Formats an ISO 8601 period. One with several units, such as P4W2D, is expressed in days. */
export function formatIsoPeriod(isoPeriod) {
  const singleUnitMatch = /^P(\d+)([DWMY])$/.exec(isoPeriod);
  if (!singleUnitMatch) {
    return formatPeriod(moment.duration(isoPeriod).asDays(), 'day');
  }
  const [, count, designator] = singleUnitMatch;
  return formatPeriod(Number(count), UNITS_BY_DESIGNATOR[designator]);
}
