import type { LocalDate, Timestamp } from '../round/types';

export const PRACTICE_TYPES = ['range', 'putting', 'shortgame'] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

export interface PracticeSession {
  id: string;
  type: PracticeType;
  drill: string;
  attempts: number;
  successes: number;
  puttDistanceFt: number | null;
  note: string;
  /** Set when the session was started with "Practice here". */
  courseName: string | null;
  localDate: LocalDate;
  createdAt: Timestamp;
  /** Deletion is final. The row remains so that other devices learn of it. */
  isDeleted: boolean;
  updatedAt: Timestamp;
}
