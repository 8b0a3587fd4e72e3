// A venue has one openingHours text. Closed dates and extra hours are appended to it as rules in
// OpenStreetMap's syntax, where a rule after ";" replaces a day's hours and one after "," adds to them.
import { formatTime, MINUTE_MS } from '@/libs/dates/dates';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const DATE = String.raw`\d{4} (?:${MONTHS.join('|')}) \d{2}`;
const TIME = String.raw`\d{2}:(?:00|15|30|45)`;
const CLOSURE_PATTERN = new RegExp(`; (${DATE})(?:-(${DATE}))? off$`);
const EXTRA_HOURS_PATTERN = new RegExp(`, (${DATE}) (${TIME})-(${TIME})$`);
const TIME_STEP_MINUTES = 15;
const FIRST_LISTED_HOUR = 8;

/** Dates are YYYY-MM-DD, or '' until chosen; times are HH:MM. */
interface HoursValues {
  weeklyHours: string;
  closures: { startDate: string; endDate: string }[];
  extraHours: { date: string; opens: string; closes: string }[];
}

function toRuleDate(isoDate: string): string {
  const [year, month, day] = isoDate.split('-');
  return `${year} ${MONTHS[Number(month) - 1]} ${day}`;
}

function fromRuleDate(ruleDate = ''): string {
  const [year, month = '', day] = ruleDate.split(' ');
  return `${year}-${String(MONTHS.indexOf(month) + 1).padStart(2, '0')}-${day}`;
}

/** Leaves out exceptions whose dates are not chosen yet. */
export function joinOpeningHours({ weeklyHours, closures, extraHours }: HoursValues): string {
  const closureRules = closures
    .filter(({ startDate, endDate }) => startDate && startDate <= endDate)
    .map(({ startDate, endDate }) => {
      const dates = startDate === endDate ? [startDate] : [startDate, endDate];
      return `; ${dates.map(toRuleDate).join('-')} off`;
    });
  const extraRules = extraHours
    .filter(({ date }) => date)
    .map(({ date, opens, closes }) => `, ${toRuleDate(date)} ${opens}-${closes}`);
  const rules = [...closureRules, ...extraRules].join('');
  const text = weeklyHours.trim();
  return rules ? text.replace(/[\s;,.]+$/, '') + rules : text;
}

function extractTrailingRules(
  text: string,
  pattern: RegExp,
): { rest: string; matches: string[][] } {
  const match = pattern.exec(text);
  if (!match) return { rest: text, matches: [] };
  const { rest, matches } = extractTrailingRules(text.slice(0, match.index), pattern);
  return { rest, matches: [...matches, match.slice(1)] };
}

/** The inverse of `joinOpeningHours`. Exceptions that ended before `earliestDate` are dropped. */
export function splitOpeningHours(openingHours: string, earliestDate: string): HoursValues {
  const extra = extractTrailingRules(openingHours, EXTRA_HOURS_PATTERN);
  const closed = extractTrailingRules(extra.rest, CLOSURE_PATTERN);
  return {
    weeklyHours: closed.rest,
    closures: closed.matches
      .map(([start, end = start]) => ({
        startDate: fromRuleDate(start),
        endDate: fromRuleDate(end),
      }))
      .filter(({ endDate }) => endDate >= earliestDate),
    extraHours: extra.matches
      .map(([date, opens = '', closes = '']) => ({ date: fromRuleDate(date), opens, closes }))
      .filter(({ date }) => date >= earliestDate),
  };
}

/** Every quarter of an hour, from the morning to the morning after. */
export function listTimeOptions(uses24HourClock: boolean) {
  return Array.from({ length: (24 * 60) / TIME_STEP_MINUTES }, (_, index) => {
    const timestamp = (FIRST_LISTED_HOUR * 60 + index * TIME_STEP_MINUTES) * MINUTE_MS;
    return {
      value: formatTime(timestamp, true, 0),
      label: formatTime(timestamp, uses24HourClock, 0),
    };
  });
}
