import type { FastifyInstance } from 'fastify';

import { findCardEtag } from './cardQueries';
import type { Database } from '../../db/client';
import { getBearerToken } from '../../plugins/authentication';
import { idParamsSchema } from '../../schemas';

export const CARD_URL = '/groups/:id';

export function buildCardHeaders(etag: string): Record<string, string> {
  return { etag, 'cache-control': 'no-store' };
}

/**
 * Answers the poll of an unchanged card with 304 after one query, which also checks the session. Add
 * it before the hooks for sessions and rate limits, which then handle every other request.
 */
export function answerUnchangedCards(scope: FastifyInstance, db: Database): void {
  scope.addHook('onRequest', async (request, reply) => {
    const knownEtag = request.headers['if-none-match'];
    if (!knownEtag || request.routeOptions.url !== CARD_URL) return;

    const { data: params } = idParamsSchema.safeParse(request.params);
    const etag = params && (await findCardEtag(db, getBearerToken(request), params.id));
    // A proxy that compresses the response prefixes the ETag with `W/`.
    if (etag && knownEtag.includes(etag))
      return reply.code(304).headers(buildCardHeaders(etag)).send();
  });
}
