const AVATAR_COLORS = [
  '#2D7A4F',
  '#7B3F9E',
  '#1F5FA0',
  '#9A5B12',
  '#A3324F',
  '#52625A',
  '#0F6F78',
] as const;

/** The same `name` always gets the same color. */
export function getAvatarColor(name: string): string {
  const hash = [...name].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

const TEE_COLORS = new Map([
  ['black', '#1B1F1C'],
  ['blue', '#1F5FA0'],
  ['white', '#FFFFFF'],
  ['gold', '#DDAA22'],
  ['yellow', '#F2D33C'],
  ['green', '#2D7A4F'],
  ['red', '#C2352B'],
  ['silver', '#B9C0C4'],
  ['gray', '#8A938D'],
  ['grey', '#8A938D'],
  ['orange', '#E57F22'],
  ['purple', '#7B3F9E'],
  ['bronze', '#A8703A'],
  ['copper', '#B5683A'],
  ['burgundy', '#7D2236'],
  ['teal', '#168A8F'],
]);

/** The first color that `teeName` mentions, or `undefined` for a name such as "Championship". */
export function findTeeColor(teeName: string): string | undefined {
  const words = teeName.toLowerCase().split(/[^a-z]+/);
  return words.map((word) => TEE_COLORS.get(word)).find(Boolean);
}
