import { faker } from '@faker-js/faker/locale/base';
import { DAY_MS } from '@tap-in/golf-rules';

import type { DemoContext } from './context';
import type { DemoUsername } from './golfers';
import { joinLeague, setMemberRole } from '../../src/modules/leagues/membership';
import { createLeague } from '../../src/modules/leagues/ownership';

interface LeagueDefinition {
  name: string;
  isPrivate: boolean;
  owner: DemoUsername;
  members: DemoUsername[];
  applicants?: DemoUsername[];
}

const LEAGUES: LeagueDefinition[] = [
  {
    name: 'Saturday Dawn Patrol',
    isPrivate: true,
    owner: 'alex',
    members: ['priya', 'tom', 'june', 'luis', 'mia', 'sam', 'grace'],
    applicants: ['noah'],
  },
  {
    name: 'Peninsula Golf Club',
    isPrivate: false,
    owner: 'june',
    members: ['alex', 'sam', 'priya', 'noah', 'maximilian_fairbanks'],
  },
  { name: 'Twilight Walkers', isPrivate: false, owner: 'noah', members: ['tom', 'luis'] },
];

const LEAGUE_AGE_MS = 90 * DAY_MS;

export async function seedLeagues({ db, golfers, now }: DemoContext): Promise<void> {
  const createdAt = now - LEAGUE_AGE_MS;
  for (const { owner, members, applicants = [], ...settings } of LEAGUES) {
    const league = await createLeague(db, golfers[owner], faker.string.uuid(), settings, createdAt);
    for (const username of members) {
      const userId = golfers[username].id;
      await joinLeague(db, userId, league, createdAt);
      await setMemberRole(
        db,
        golfers[owner].id,
        { leagueId: league.id, userId },
        'member',
        createdAt,
      );
    }
    for (const username of applicants)
      await joinLeague(db, golfers[username].id, league, now - DAY_MS);
  }
}
