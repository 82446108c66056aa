import { createLeague, deleteLeague, replaceInviteCode, updateLeague } from './ownership';
import { getLeague, listOwnLeagues, searchPublicLeagues } from './queries';
import {
  leagueListSchema,
  leagueSchema,
  leagueSearchQuerySchema,
  leagueSettingsSchema,
  memberScoresListSchema,
} from './schemas';
import { listMemberScores } from './scores';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema, noContentSchema } from '../../schemas';

export const leagueRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/leagues',
    {
      schema: {
        operationId: 'listLeagues',
        summary: "The caller's leagues and open requests",
        response: { 200: leagueListSchema },
      },
    },
    async ({ user }) => ({ items: await listOwnLeagues(db, user.id) }),
  );

  app.get(
    '/leagues/public',
    {
      schema: {
        operationId: 'searchLeagues',
        querystring: leagueSearchQuerySchema,
        response: { 200: leagueListSchema },
      },
    },
    async ({ user, query }) => ({ items: await searchPublicLeagues(db, user.id, query.query) }),
  );

  app.get(
    '/leagues/:id',
    {
      schema: {
        operationId: 'getLeague',
        params: idParamsSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, params }) => getLeague(db, user.id, params.id),
  );

  app.put(
    '/leagues/:id',
    {
      config: { rateLimit: 'newLeagues' },
      schema: {
        operationId: 'createLeague',
        params: idParamsSchema,
        body: leagueSettingsSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, params, body }) => createLeague(db, user, params.id, body, clock.now()),
  );

  app.patch(
    '/leagues/:id',
    {
      schema: {
        operationId: 'updateLeague',
        params: idParamsSchema,
        body: leagueSettingsSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, params, body }) => updateLeague(db, user, params.id, body, clock.now()),
  );

  app.delete(
    '/leagues/:id',
    {
      schema: {
        operationId: 'deleteLeague',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteLeague(db, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/leagues/:id/invite-code',
    {
      schema: {
        operationId: 'replaceInviteCode',
        params: idParamsSchema,
        response: { 200: leagueSchema },
      },
    },
    async ({ user, params }) => replaceInviteCode(db, user.id, params.id),
  );

  app.get(
    '/leagues/:id/scores',
    {
      schema: {
        operationId: 'listLeagueScores',
        params: idParamsSchema,
        response: { 200: memberScoresListSchema },
      },
    },
    async ({ user, params }) => ({
      items: await listMemberScores(db, user.id, params.id, clock.now()),
    }),
  );
};
