import { z } from 'zod';

import { listInvitations } from './invitationQueries';
import { inviteMember, joinGroup, leaveGroup, removeMember } from './memberQueries';
import { groupInvitationListSchema, memberParamsSchema, newInvitationSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema, noContentSchema } from '../../schemas';

const response = { 204: noContentSchema };

export const groupMemberRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/group-invitations',
    {
      schema: { operationId: 'listGroupInvitations', response: { 200: groupInvitationListSchema } },
    },
    async ({ user }) => ({ items: await listInvitations(db, user.id) }),
  );

  app.put(
    '/groups/:id/members/:userId',
    {
      config: { rateLimit: 'groupInvitations' },
      schema: {
        operationId: 'inviteGroupMember',
        params: memberParamsSchema,
        body: newInvitationSchema,
        response,
      },
    },
    async ({ user, params, body }, reply) => {
      const invitation = { ...body, groupId: params.id, userId: params.userId };
      await inviteMember(db, user.id, invitation, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    '/groups/:id/members/:userId',
    { schema: { operationId: 'removeGroupMember', params: memberParamsSchema, response } },
    async ({ user, params }, reply) => {
      await removeMember(db, user.id, { groupId: params.id, userId: params.userId });
      return reply.code(204).send();
    },
  );

  app.put(
    '/groups/:id/membership',
    {
      schema: {
        operationId: 'joinGroup',
        params: idParamsSchema,
        body: z.object({ roundId: z.uuid() }),
        response,
      },
    },
    async ({ user, params, body }, reply) => {
      await joinGroup(db, { groupId: params.id, userId: user.id }, body.roundId);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/groups/:id/membership',
    {
      schema: {
        operationId: 'leaveGroup',
        summary: 'Declines the invitation, or leaves the group',
        params: idParamsSchema,
        response,
      },
    },
    async ({ user, params }, reply) => {
      await leaveGroup(db, { groupId: params.id, userId: user.id });
      return reply.code(204).send();
    },
  );
};
