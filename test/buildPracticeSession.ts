import type { PracticeSession } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';

/** 14 of 20 putts from 6 feet. */
export function buildPracticeSession({
  createdAt = Date.UTC(2026, 5, 6, 15),
  ...overrides
}: Partial<PracticeSession> = {}): PracticeSession {
  return {
    id: randomUUID(),
    type: 'putting',
    drill: 'Gate drill',
    attempts: 20,
    successes: 14,
    puttDistanceFt: 6,
    note: '',
    courseName: null,
    localDate: new Date(createdAt).toISOString().slice(0, 10),
    createdAt,
    isDeleted: false,
    updatedAt: createdAt,
    ...overrides,
  };
}
