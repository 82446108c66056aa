import { upperFirst } from 'es-toolkit';

import { calculateNameCoverage, listDistinctiveWords } from './nameMatching';

const CLUB_WORD_PATTERN = /\b(golf|club|links|resort)\b/i;

/** Each pattern captures the club's name and the course's designation. The first match applies. */
const DESIGNATION_PATTERNS = [
  /^(.+?)\s*\((.+)\)$/,
  /^(.+?)\s*[-–—:] (.+)$/,
  /^(.+?) (?:Course )?(No\. \d+)$/,
  /^(.+ (?:Golf Courses?|Club|Golf Links|Golf Complex|Golf Center|Resort|Lodge|Spa)) (?!(?:at|of|on|in|by|and|&) )(.+)$/i,
  /^(.{5,}?) (?:The )?((?:North|South|East|West) Course)$/,
];

export interface ParsedName {
  clubName: string;
  designation: string | null;
}

/** Normalizes the spacing, case and numbering of a name from any source. */
export function normalizeName(name: string): string {
  const text = name
    .replace(/[™®]|;.*| \d{3,} .* \d{5}$/g, '')
    .replace(/,? \b(inc|llc)\b\.?/gi, '')
    .replace(/(?:\bNo\.? ?|#)(\d)/gi, 'No. $1')
    .replace(/\s+/g, ' ')
    .trim();
  const hasOneCase =
    text === text.toLowerCase() || (text === text.toUpperCase() && text.length > 5);
  return (hasOneCase ? text.toLowerCase().replace(/[\p{L}']+/gu, upperFirst) : upperFirst(text))
    .replace(/(?<=\w )(Of|At|And|On|In)( The)?(?= )/g, (words) => words.toLowerCase())
    .replace(/\b(golf|course|club|country)\b/g, upperFirst);
}

/** Reverses the damage of the scorecards' title-casing, dropped punctuation and word inversion. */
export function repairCardName(name: string): string {
  const text = normalizeName(name)
    .replace(/\b(Tpc|Pga|Lpga|Afb|Nas|Rtj|Jw|Usa|Ii|Iii|Iv|Cc|Gc)\b/g, (word) => word.toUpperCase())
    .replace(/\bMc([a-z])/g, (_, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/(?<=[a-z]{3})tm\b/g, '')
    .replace(/(?<=[a-z]) S\b(?!\.)/g, "'s")
    .replace(/\bGolf (Country|Tennis|Yacht|Racquet|Beach|Swim|Conference)\b/, 'Golf & $1')
    .replace(/\b(Pitch|Chip|Resort|Yacht|Tennis) (Putt|Spa|Country)\b/, '$1 & $2')
    .replace(/^(.+) The( \(.+\))?$/, 'The $1$2');
  // "Eagle Creek (The Golf Club Course)" stands for "The Golf Club at Eagle Creek".
  const inversion =
    /^(.+) \(((?:The )?(?:Golf|Country) Club|The (?:Club|Links|Resort|Golf|Course))(?: Course)?\)$/.exec(
      text,
    );
  const [, location, prefix] = inversion ?? [];
  return location && prefix && !CLUB_WORD_PATTERN.test(location)
    ? `${prefix.replace(/Golf$/, 'Golf Course')} at ${location}`
    : text;
}

function trimDesignation(text: string): string {
  const designation = text
    .replace(/ \(.*\)/, '')
    .replace(/^(?:the )?(.+?)(?: golf)? (?:course|nine|club)$/i, '$1')
    .replace(/^(?:course )?(\d)(?![ -](?:hole|par))\b/i, 'No. $1');
  return upperFirst(designation);
}

/** Splits "Bethpage State Park (Black Course)" into the club's name and "Black". */
export function parseCourseName(name: string): ParsedName {
  for (const pattern of DESIGNATION_PATTERNS) {
    const [, clubName, suffix] = pattern.exec(name) ?? [];
    if (!clubName || !suffix) continue;
    const isDesignation =
      listDistinctiveWords(suffix).length > 0 || /(links|resort) course/i.test(suffix);
    if (!isDesignation) continue;
    // In "Palms Resort Lake Course (Hills Club Course)" the parentheses hold a second club name.
    const inner = /(?<!Golf) Course$/.test(clubName) ? parseCourseName(clubName) : null;
    return inner?.designation ? inner : { clubName, designation: trimDesignation(suffix) };
  }
  return { clubName: name, designation: null };
}

export function formatCourseName({ clubName, designation }: ParsedName): string {
  if (designation === null) return clubName;
  return /^No\. \d+$/.test(designation)
    ? `${clubName} ${designation}`
    : `${clubName} (${designation})`;
}

/** Returns what `name` adds to `clubName`: "Sunrise" for "Las Campanas Sunrise Course". */
export function subtractClubName(name: string, clubName: string): string | null {
  const words = name.split(/[\s()]+/);
  const isOwnWord = (word: string): boolean =>
    listDistinctiveWords(word).length > 0 && calculateNameCoverage(word, clubName) < 1;
  const startIndex = words.findIndex(isOwnWord);
  if (startIndex < 0) return null;
  const endIndex = words.findLastIndex((word) => listDistinctiveWords(word).length > 0);
  return trimDesignation(words.slice(startIndex, endIndex + 1).join(' '));
}

/** Converts a hole's course tag, such as "quail-creek-cc-red" or "The Red Course", to "Red". */
export function convertLabelToDesignation(label: string, clubName: string): string | null {
  const name = normalizeName(label.includes(' ') ? label : label.replace(/[-_]/g, ' '));
  const startsWithClubName = listDistinctiveWords(name)[0] === listDistinctiveWords(clubName)[0];
  return startsWithClubName && calculateNameCoverage(clubName, name) > 0.5
    ? subtractClubName(name, clubName)
    : trimDesignation(name);
}
