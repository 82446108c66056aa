import { STATE_NAMES } from './states';

const MAX_TERM_COUNT = 12;
const MAX_TERM_LENGTH = 40;

/** A course is indexed under every spelling of a group that its text contains. */
const EQUIVALENT_SPELLINGS = [
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['mtn', 'mountain'],
  ['cc', 'country club'],
];

/** Golfers rarely know whether a name ends in "Golf Club" or "Golf Links", so these only rank. */
const GENERIC_WORDS = 'golf course club country links resort cc gc the at and of no number'.split(
  ' ',
);

export interface SearchTerm {
  word: string;
  /** The term matches a course that has a word starting with any of these. */
  prefixes: string[];
  isRequired: boolean;
}

interface SearchableCourse {
  name: string;
  town: string;
  /** Other names and towns under which the course is known. */
  aliases?: string[];
}

/** Splits `text` into lowercase words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻ]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

function abbreviateWord(word: string): string {
  return EQUIVALENT_SPELLINGS.find((group) => group.includes(word))?.[0] ?? word;
}

/** Lists the significant words in order, abbreviated, and then every other word and spelling. */
function listIndexWords(text: string): string[] {
  const words = splitSearchWords(text);
  const phrase = ` ${words.join(' ')} `;
  const spellings = EQUIVALENT_SPELLINGS.filter((group) =>
    group.some((spelling) => phrase.includes(` ${spelling} `)),
  );
  const significantWords = words.filter((word) => !GENERIC_WORDS.includes(word));
  return [...significantWords.map(abbreviateWord), ...words, ...spellings.flat()];
}

/** Returns how `searchName` begins for a course whose name begins with `terms`. */
export function buildNamePrefix(terms: SearchTerm[]): string {
  return ` ${terms.map(({ word }) => abbreviateWord(word)).join(' ')}`;
}

/** Surrounds every word with spaces, so that a pattern can anchor on either end of a word. */
function padWords(words: string[]): string {
  return ` ${[...new Set(words)].join(' ')} `;
}

export function buildSearchColumns({ name, town, aliases = [] }: SearchableCourse): {
  searchName: string;
  searchText: string;
} {
  const nameWords = listIndexWords(name);
  const stateName = STATE_NAMES[town.split(',').pop()?.trim().toUpperCase() ?? ''] ?? '';
  // "Stone Bridge" is also found as "stonebridge".
  const compoundWord = splitSearchWords(name)
    .filter((word) => !GENERIC_WORDS.includes(word))
    .slice(0, 2)
    .join('');
  const otherWords = [town, stateName, ...aliases, compoundWord].flatMap(listIndexWords);
  return { searchName: padWords(nameWords), searchText: padWords([...nameWords, ...otherWords]) };
}

/** The terms contain only letters and digits, so they are safe in a LIKE pattern. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const words = splitSearchWords(query)
    .slice(0, MAX_TERM_COUNT)
    .map((word) => word.slice(0, MAX_TERM_LENGTH));
  const terms = words.map((word, index) => {
    const previousWord = words[index - 1];
    // "golf cou" is a generic word that is still being typed.
    const isGeneric = GENERIC_WORDS.some((genericWord) =>
      previousWord === 'golf' || previousWord === 'country'
        ? genericWord.startsWith(word)
        : genericWord === word,
    );
    // "stone bridge" also finds "Stonebridge".
    const prefixes = previousWord ? [word, previousWord + word] : [word];
    return { word, prefixes, isRequired: !isGeneric };
  });
  return terms.some((term) => term.isRequired)
    ? terms
    : terms.map((term) => ({ ...term, isRequired: true }));
}

/** Lists the towns that `query` can mean: "austin, tx" for "Austin Texas". */
export function listQueryTowns(query: string): string[] {
  const phrase = splitSearchWords(query).join(' ');
  return Object.entries(STATE_NAMES).flatMap(([code, name]) =>
    [code, name]
      .filter((state) => phrase.endsWith(` ${state.toLowerCase()}`))
      .map((state) => `${phrase.slice(0, -state.length - 1)}, ${code.toLowerCase()}`),
  );
}

/** Applies the catalog's search filter to a course that is not in the catalog. */
export function matchesCourseQuery(course: SearchableCourse, query: string): boolean {
  const { searchText } = buildSearchColumns(course);
  const requiredTerms = parseSearchQuery(query).filter((term) => term.isRequired);
  return (
    requiredTerms.length > 0 &&
    requiredTerms.every((term) => term.prefixes.some((prefix) => searchText.includes(` ${prefix}`)))
  );
}
