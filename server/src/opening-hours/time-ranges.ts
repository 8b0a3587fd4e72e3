const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const TIME = '(\\d{1,2})(?: ?[:.h] ?(\\d{2}))? ?(?:([ap])\\.?m\\b\\.?|h\\b|uhr\\b)?';
const TIME_RANGE_PATTERN = new RegExp(`(?<![\\d:.[-])${TIME} ?- ?${TIME}(?![\\d:\\]])`, 'gi');
const DATE_PREFIX_PATTERN = new RegExp(`\\b(?:${MONTH}|week) ?$`, 'i');
const DATE_SUFFIX_PATTERN = new RegExp(`^ ?(?:off\\b|${MONTH}\\b)`, 'i');

interface TypedTime {
  hourText: string;
  minuteText: string | undefined;
  meridiem: string | undefined;
}

/** Thrown for a range such as `7-9`, which is as likely in the morning as in the evening. */
export class AmbiguousTimeError extends Error {}

function applyMeridiem(hour: number, meridiem: string): number {
  if (hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function isTwentyFourHour({ hourText }: TypedTime): boolean {
  return hourText.startsWith('0') || Number(hourText) > 12;
}

function resolveStartHour(start: TypedTime, end: TypedTime): number {
  const [startHour, endHour] = [Number(start.hourText), Number(end.hourText)];
  if (start.meridiem) return applyMeridiem(startHour, start.meridiem);
  if (isTwentyFourHour(start) || isTwentyFourHour(end)) return startHour;
  if (end.meridiem) {
    // `6-9pm` lies within one half of the day; `11-6pm` and `9-1am` start in the other half.
    const sameHalfHour = applyMeridiem(startHour, end.meridiem);
    return startHour % 12 < endHour % 12 ? sameHalfHour : (sameHalfHour + 12) % 24;
  }
  // No venue opens before 6 in the morning.
  if (startHour < 6) return startHour + 12;
  if (startHour < 9 && startHour < endHour && endHour < 12) throw new AmbiguousTimeError();
  return startHour;
}

function formatTimeRange(start: TypedTime, end: TypedTime): string {
  const startHour = resolveStartHour(start, end);
  const [startMinute, endMinute] = [start.minuteText ?? '00', end.minuteText ?? '00'];
  let endHour = Number(end.hourText);
  if (end.meridiem) {
    endHour = applyMeridiem(endHour, end.meridiem);
  } else if (!isTwentyFourHour(end)) {
    // `11-6` ends at 18:00, and `20-2` at 02:00.
    const isBeforeStart =
      endHour < startHour || (endHour === startHour && endMinute <= startMinute);
    if (isBeforeStart && endHour + 12 >= startHour) endHour += 12;
  }
  const formatHour = (hour: number) => String(hour).padStart(2, '0');
  return `${formatHour(startHour)}:${startMinute}-${formatHour(endHour)}:${endMinute} `;
}

/** Rewrites `11am-6pm`, `11-6` or `11.00-18.00` as `11:00-18:00`, and leaves `Dec 24-26` alone. */
export function normalizeTimeRanges(text: string): string {
  let result = '';
  let position = 0;
  for (const match of text.matchAll(TIME_RANGE_PATTERN)) {
    const [
      range,
      startHour = '',
      startMinute,
      startMeridiem,
      endHour = '',
      endMinute,
      endMeridiem,
    ] = match;
    const endPosition = match.index + range.length;
    const isBareNumbers = !(startMinute ?? startMeridiem ?? endMinute ?? endMeridiem);
    const isBesideDate =
      DATE_PREFIX_PATTERN.test(text.slice(0, match.index)) ||
      DATE_SUFFIX_PATTERN.test(text.slice(endPosition));
    if (isBareNumbers && isBesideDate) continue;

    result += text.slice(position, match.index);
    result += formatTimeRange(
      { hourText: startHour, minuteText: startMinute, meridiem: startMeridiem },
      { hourText: endHour, minuteText: endMinute, meridiem: endMeridiem },
    );
    position = endPosition;
  }
  return result + text.slice(position);
}
