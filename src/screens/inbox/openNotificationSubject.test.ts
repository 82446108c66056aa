import { buildNotification, buildProfile } from '@test/socialBuilders';

import { openNotificationSubject } from './openNotificationSubject';

const actor = buildProfile({ id: 'actor' });

it.each([
  ['follow_request', null, ['FollowRequests']],
  ['new_follower', null, ['GolferProfile', { userId: 'actor' }]],
  ['follow_accepted', null, ['GolferProfile', { userId: 'actor' }]],
  ['kudos', 'round', ['Post', { roundId: 'round', section: 'comments' }]],
  ['comment', 'round', ['Post', { roundId: 'round', section: 'comments' }]],
  ['group_invitation', 'group', ['GroupInvitation', { groupId: 'group' }]],
  ['league_request', 'league', ['LeagueMembers', { leagueId: 'league' }]],
  ['league_approval', 'league', ['League', { leagueId: 'league' }]],
] as const)('opens the subject of a %s notification', (kind, subjectId, expectedRoute) => {
  const navigate = jest.fn();

  openNotificationSubject({ navigate }, buildNotification({ kind, subjectId, actor }));

  expect(navigate.mock.calls).toEqual([expectedRoute]);
});
