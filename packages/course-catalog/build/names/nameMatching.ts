import { memoize } from 'es-toolkit';
import { distance as calculateEditDistance } from 'fastest-levenshtein';

import { splitSearchWords } from '../../format/searchText';

const GENERIC_WORDS = new Set(
  `golf course courses club clubs country links resort spa lodge hotel complex center municipal public
  cc gc gcc the at and of on in no nine hole holes inc llc`.split(/\s+/),
);

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Lists the words that tell one course from another: "pine" and "hill" in "Pine Hills Golf Club". */
export const listDistinctiveWords = memoize((name: string): string[] =>
  splitSearchWords(name)
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word.replace(/(?<=...)s$/, '')),
);

/** A name such as "The Links" has only generic words, and is compared by those. */
function listComparableWords(name: string): string[] {
  const words = listDistinctiveWords(name);
  return words.length > 0
    ? words
    : splitSearchWords(name).filter((word) => word !== 'the' && word !== 'course');
}

/** Returns the share of the words of `name` that occur in `otherName`, allowing for misspellings. */
export function calculateNameCoverage(name: string, otherName: string): number {
  const words = listComparableWords(name);
  const otherWords = listComparableWords(otherName);
  // "Bay View" matches "Bayview".
  const otherCompounds = otherWords.map((word, index) => word + (otherWords[index + 1] ?? ''));
  const matches = words.filter(
    (word, index) =>
      otherCompounds.includes(word) ||
      otherWords.some(
        (other) =>
          [word, word + (words[index + 1] ?? ''), (words[index - 1] ?? '') + word].includes(
            other,
          ) ||
          (word.length >= 5 &&
            other.length >= 5 &&
            calculateEditDistance(word, other) <= (word.length > 7 ? 2 : 1)),
      ),
  );
  return matches.length / Math.max(1, words.length);
}

/** Ranges from 0 for no distinctive word in common to 1 for the same distinctive words. */
export function calculateNameSimilarity(name: string, otherName: string): number {
  return (calculateNameCoverage(name, otherName) + calculateNameCoverage(otherName, name)) / 2;
}

export function areNamesEquivalent(name: string | null, otherName: string | null): boolean {
  return name !== null && otherName !== null && calculateNameSimilarity(name, otherName) === 1;
}

/** A town often has both a "Salem Country Club" and a "Salem Golf Course". */
export function haveSameClubType(name: string, otherName: string): boolean {
  const countryClubPattern = /country club|\bcc\b/i;
  return countryClubPattern.test(name) === countryClubPattern.test(otherName);
}
