import type { CourseEdit, PracticeSession, Round } from '@tap-in/golf-rules';

import { defineRoute } from './routing';

export const syncHandlers = [
  defineRoute<Round>('put', '/rounds/:id', ({ user, body }) => user.rounds.saveItem(body)),
  defineRoute('get', '/rounds/changes', ({ user, query }) =>
    user.rounds.listChanges(Number(query.get('cursor'))),
  ),
  defineRoute<PracticeSession>('put', '/practice/:id', ({ user, body }) =>
    user.practice.saveItem(body),
  ),
  defineRoute('get', '/practice/changes', ({ user, query }) =>
    user.practice.listChanges(Number(query.get('cursor'))),
  ),
  defineRoute<CourseEdit>('put', '/course-edits', ({ user, body }) =>
    user.courseEdits.saveItem(body),
  ),
  defineRoute('get', '/course-edits/changes', ({ user, query }) =>
    user.courseEdits.listChanges(Number(query.get('cursor'))),
  ),
];
