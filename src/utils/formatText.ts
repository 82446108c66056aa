/** Joins the parts that are present, as in "Par 4 · 364 yd". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? displayName;
}

/** The first letters of the first and the last word. */
export function getInitials(displayName: string): string {
  const letters = splitWords(displayName).map(([firstLetter = '']) => firstLetter.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
}
