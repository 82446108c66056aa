import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyInstance } from 'fastify';

import { ApiError, NotFoundError } from '../errors';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  return statusCode < 500
    ? new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_request', message)
    : new ApiError(500, 'internal_error', 'the request failed on the server');
}

/** Gives every failure the shape `{ code, message }`. */
export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, code, message, headers } = convertToApiError(error);
    if (statusCode === 500) {
      // A DrizzleQueryError quotes the query's parameters, which are user data.
      request.log.error(error instanceof DrizzleQueryError ? error.cause : error);
    }
    return reply.code(statusCode).headers(headers).send({ code, message });
  });

  app.setNotFoundHandler((request) => {
    throw new NotFoundError('route', `${request.method} ${request.url}`);
  });
}
