import { normalizeTimeRanges } from './time-ranges.js';

const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)\\b';
const DAY_LIST = `${DAY}(?: ?[-,] ?${DAY})*`;
const TIME_RANGE = '\\d\\d:\\d\\d-\\d\\d:\\d\\d';
const RULE_END = ' ?(?=[;,.]|$)';

type Replacement = [pattern: RegExp, replacement: string];

const wordReplacements: Replacement[] = [
  [/[‐-―−]/g, '-'],
  [/\s*[\n\r]\s*| \| | · /g, '; '],
  [/\s+/g, ' '],
  // Appointments add to the public hours and do not change them.
  [/(?:[,;.&+]| and| or) ?\(?(?:and |or |otherwise )?by app(?:ointment|t)\.?\)?(?= ?[;,]|$)/gi, ''],
  [/\bby app(?:ointment|t)(?: only)?\b|\bclosed\b/gi, 'off'],
  [/\bopen(?:ing hours)?\b:?/gi, ''],
  [/\b(?:mo|mon|mondays?)\b\.?/gi, 'Mo'],
  [/\b(?:tu|tues?|tuesdays?)\b\.?/gi, 'Tu'],
  [/\b(?:we|weds?|wednesdays?)\b\.?/gi, 'We'],
  [/\b(?:th|thu|thurs?|thursdays?)\b\.?/gi, 'Th'],
  [/\b(?:fr|fri|fridays?)\b\.?/gi, 'Fr'],
  [/\b(?:sa|sat|saturdays?)\b\.?/gi, 'Sa'],
  [/\b(?:su|sun|sundays?)\b\.?/gi, 'Su'],
  [/\b(?:daily|every ?day)\b/gi, 'Mo-Su'],
  [/\bweekdays\b/gi, 'Mo-Fr'],
  [/\bweekends?\b/gi, 'Sa-Su'],
  [/\b(?:public|bank) holidays?\b/gi, 'PH'],
  [/\b(?:12 ?)?noon\b/gi, '12pm'],
  [/\bmidnight\b/gi, '12am'],
  [/ (?:to|till?|until|through|thru) /gi, '-'],
  [/ ?(?:&|\band\b) ?/gi, ','],
  [/\b(?:from|on) /gi, ''],
];

const ruleReplacements: Replacement[] = [
  [/ +/g, ' '],
  // `Tu-Sa: 11:00-18:00` and `Tu-Sa, 11:00-18:00`
  [new RegExp(`(${DAY}) ?[:,] ?(?=\\d\\d:|off)`, 'g'), '$1 '],
  // `closed Sunday and Monday` and `closed Dec 24-26`
  [
    new RegExp(`(^|[;,.]) ?off:? (${DAY_LIST}|[A-Za-z]{3,9} \\d[\\d -]*)${RULE_END}`, 'g'),
    '; $2 off',
  ],
  // `11:00-18:00 Tu-Sa`
  [new RegExp(`^ ?(${TIME_RANGE}) ?,? ?(${DAY_LIST})${RULE_END}`), '$2 $1'],
  // Rules that a space, a slash or a full stop separates
  [new RegExp(`(${TIME_RANGE}|off) ?[./]? ?(?=${DAY})`, 'g'), '$1; '],
  [/^[ ;,]+|[ ;,.]+$/g, ''],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Rewrites hours as editors type them into OpenStreetMap's opening_hours syntax. */
export function normalizeOpeningHours(text: string): string {
  const words = applyReplacements(text.normalize('NFKC').trim(), wordReplacements);
  return applyReplacements(normalizeTimeRanges(words), ruleReplacements);
}
