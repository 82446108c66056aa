import { describe, expect, it } from 'vitest';

import { acceptInviteCode, addLeagueMember, createLeague, PRIVATE_LEAGUE } from './leagueActions';
import { startTestServer } from './testServer';

const { createTestUser, anonymous } = await startTestServer();

const CALLERS = ['owner', 'admin', 'member', 'pending', 'stranger', 'anonymous'] as const;

/** The expected status for each of `CALLERS`, in a private league. */
const ROUTES = [
  ['get', '', undefined, [200, 200, 200, 200, 404, 401]],
  ['get', '/scores', undefined, [200, 200, 200, 403, 404, 401]],
  ['get', '/members', undefined, [200, 200, 200, 403, 404, 401]],
  ['put', '/membership', undefined, [200, 200, 200, 200, 404, 401]],
  ['post', '/invite-code', undefined, [200, 200, 403, 403, 404, 401]],
  ['put', '', PRIVATE_LEAGUE, [200, 403, 403, 403, 404, 401]],
  ['patch', '', PRIVATE_LEAGUE, [200, 403, 403, 403, 404, 401]],
  ['delete', '', undefined, [204, 403, 403, 403, 404, 401]],
  ['patch', '/members/:pending', { role: 'member' }, [204, 204, 403, 403, 404, 401]],
  ['patch', '/members/:member', { role: 'admin' }, [204, 204, 403, 403, 404, 401]],
  ['patch', '/members/:owner', { role: 'member' }, [403, 403, 403, 403, 404, 401]],
  ['delete', '/members/:pending', undefined, [204, 204, 403, 204, 404, 401]],
  ['delete', '/members/:member', undefined, [204, 204, 204, 403, 404, 401]],
  ['delete', '/members/:owner', undefined, [403, 403, 403, 403, 404, 401]],
] as const;

async function createLeagueWithEveryRole() {
  const [owner, admin, member, pending, stranger] = await Promise.all(
    Array.from({ length: 5 }, () => createTestUser()),
  );
  const league = await createLeague(owner, PRIVATE_LEAGUE);
  await addLeagueMember(owner, league, admin, 'admin');
  await addLeagueMember(owner, league, member);
  await acceptInviteCode(pending, league);
  return { league, users: { owner, admin, member, pending, stranger, anonymous } };
}

describe.each(ROUTES)('%s /leagues/:id%s', (method, path, body, statuses) => {
  it.each(CALLERS.map((caller, index) => ({ caller, expected: statuses[index] })))(
    'answers $expected to $caller',
    async ({ caller, expected }) => {
      const { league, users } = await createLeagueWithEveryRole();
      const url = `/leagues/${league.id}${path.replace(/:(\w+)/, (_, role) => users[role].id)}`;

      const response = await users[caller][method](url, body);

      expect(response.status).toBe(expected);
    },
  );
});

it.each(['/scores', '/members'])('refuses %s of a public league to a non-member', async (path) => {
  const league = await createLeague(await createTestUser());
  const stranger = await createTestUser();

  expect((await stranger.get(`/leagues/${league.id}${path}`)).status).toBe(403);
});

it('hides requests from a member who is not an admin', async () => {
  const { league, users } = await createLeagueWithEveryRole();

  const { body } = await users.member.get(`/leagues/${league.id}/members`);

  expect(body.items.map((item) => item.role).sort()).toEqual(['admin', 'member', 'owner']);
});
