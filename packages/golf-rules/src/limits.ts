/** Input limits, shared by the app's forms and the server's schemas. */
export const LIMITS = {
  strokes: { min: 1, max: 15 },
  par: { min: 3, max: 6 },
  strokeIndex: { min: 1, max: 18 },
  holeYards: { min: 20, max: 1000 },
  slope: { min: 55, max: 155 },
  courseHandicap: { min: -15, max: 80 },
  shotsPerHole: { max: 15 },
  practiceAttempts: { min: 1, max: 1000 },
  puttDistanceFt: { min: 1, max: 150 },
  groupPlayerCount: { max: 4 },
  emailLength: { max: 254 },
  leagueMemberCount: { max: 1000 },
  usernameLength: { min: 3, max: 20 },
  nameLength: { max: 50 },
  courseNameLength: { max: 200 },
  noteLength: { max: 500 },
  commentLength: { max: 500 },
} as const;

export const FREE_ARCHIVE_ROUND_COUNT = 50;
export const FREE_PRIVATE_LEAGUE_COUNT = 1;
export const TRIAL_DAY_COUNT = 7;

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const USERNAME_PATTERN = /^[a-z0-9_]+$/;

export function normalizeUsername(input: string): string {
  return input.trim().replace(/^@/, '').toLowerCase();
}

export interface NumberRange {
  min: number;
  max: number;
}

export function assertIntegerInRange(name: string, value: number, range: NumberRange): void {
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new RangeError(
      `${name} must be between ${range.min} and ${range.max}, received ${value}`,
    );
  }
}
