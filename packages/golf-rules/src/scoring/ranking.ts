export interface Ranked<Entry> {
  entry: Entry;
  /** `null` for an entry without a score. */
  position: number | null;
  isTied: boolean;
}

/** Orders `entries` by lowest score. Ties share a position, and entries without a score come last. */
export function rankByLowestScore<Entry>(
  entries: readonly Entry[],
  getScore: (entry: Entry) => number | null,
): Ranked<Entry>[] {
  const scoredEntries = entries
    .flatMap((entry) => {
      const score = getScore(entry);
      return score === null ? [] : [{ entry, score }];
    })
    .sort((a, b) => a.score - b.score);
  const scores = scoredEntries.map(({ score }) => score);

  return [
    ...scoredEntries.map(({ entry, score }) => ({
      entry,
      position: scores.indexOf(score) + 1,
      isTied: scores.indexOf(score) !== scores.lastIndexOf(score),
    })),
    ...entries
      .filter((entry) => getScore(entry) === null)
      .map((entry) => ({ entry, position: null, isTied: false })),
  ];
}
