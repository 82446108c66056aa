import type { CourseEdit, PracticeSession, Shot } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';

export function buildPracticeSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  return {
    id: randomUUID(),
    type: 'putting',
    drill: 'Gate drill',
    attempts: 20,
    successes: 14,
    puttDistanceFt: 6,
    note: '',
    courseName: null,
    localDate: '2026-06-06',
    createdAt: 1000,
    isDeleted: false,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildCourseEdit(overrides: Partial<CourseEdit> = {}): CourseEdit {
  return {
    id: 'test-course/hole/3',
    courseId: 'test-course',
    change: { kind: 'hole', teeId: null, holeNumber: 3, par: 5, strokeIndex: null, yards: null },
    isDeleted: false,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildShot(): Shot {
  return {
    id: randomUUID(),
    start: { lat: 36.56912345678901, lng: -121.94912345678901 },
    finish: { lat: 36.57012345678901, lng: -121.94712345678901 },
    club: 'Driver',
    quality: 'good',
  };
}
