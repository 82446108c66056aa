export const INVITE_CODE_LENGTH = 6;

/** Without the look-alikes 0 and O, 1, I and L, and the letters that resemble 2, 5 and 8. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTUVWXY';

export function normalizeInviteCode(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}
