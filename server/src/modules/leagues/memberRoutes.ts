import { joinLeague, listMembers, removeMember, setMemberRole } from './membership';
import { getLeague, getLeagueByInviteCode } from './queries';
import {
  invitationSchema,
  leagueSchema,
  memberChangeSchema,
  memberListSchema,
  memberParamsSchema,
} from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema, noContentSchema } from '../../schemas';

export const leagueMemberRoutes: RoutePlugin = async (app, { db, clock }) => {
  // Codes travel in the body, which keeps them out of request logs.
  app.post(
    '/leagues/invitations/preview',
    {
      config: { rateLimit: 'inviteCodes' },
      schema: {
        operationId: 'previewLeagueInvitation',
        body: invitationSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, body }) => getLeagueByInviteCode(db, user.id, body.inviteCode),
  );

  app.post(
    '/leagues/invitations/accept',
    {
      config: { rateLimit: 'inviteCodes' },
      schema: {
        operationId: 'acceptLeagueInvitation',
        body: invitationSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, body }) => {
      const league = await getLeagueByInviteCode(db, user.id, body.inviteCode);
      return joinLeague(db, user.id, league, clock.now());
    },
  );

  app.put(
    '/leagues/:id/membership',
    {
      schema: {
        operationId: 'joinLeague',
        summary:
          'Join a public league, or share followers-only scores in one that has become private',
        params: idParamsSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, params }) =>
      joinLeague(db, user.id, await getLeague(db, user.id, params.id), clock.now()),
  );

  app.get(
    '/leagues/:id/members',
    {
      schema: {
        operationId: 'listLeagueMembers',
        params: idParamsSchema,
        response: { 200: memberListSchema },
      },
    },
    async ({ user, params }) => ({ items: await listMembers(db, user.id, params.id) }),
  );

  app.patch(
    '/leagues/:id/members/:userId',
    {
      schema: {
        operationId: 'setLeagueMemberRole',
        summary: 'Approve, promote or demote',
        params: memberParamsSchema,
        body: memberChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params: { id, userId }, body }, reply) => {
      await setMemberRole(db, user.id, { leagueId: id, userId }, body.role, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    '/leagues/:id/members/:userId',
    {
      schema: {
        operationId: 'removeLeagueMember',
        summary: 'Leave, withdraw, decline or remove',
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params: { id, userId } }, reply) => {
      await removeMember(db, user.id, { leagueId: id, userId });
      return reply.code(204).send();
    },
  );
};
