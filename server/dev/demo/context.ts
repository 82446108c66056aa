import type { Round, Timestamp } from '@tap-in/golf-rules';

import type { DemoUsername } from './golfers';
import type { Database } from '../../src/db/client';
import type { User } from '../../src/db/schema';
import type { MappedCourse } from '../generator';

export interface DemoGolfer extends User {
  /** Oldest first. */
  rounds: Round[];
}

export interface SeedEnvironment {
  db: Database;
  now: Timestamp;
  courses: MappedCourse[];
}

/** What each seed step receives. */
export interface DemoContext extends SeedEnvironment {
  golfers: Record<DemoUsername, DemoGolfer>;
}
