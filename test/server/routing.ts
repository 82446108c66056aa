import { http, HttpResponse, type JsonBodyType, type PathParams } from 'msw';

import { findUserByToken, type TestUser } from './users';

export const API_URL = 'http://localhost:4999';

export function createErrorResponse(status: number, code: string) {
  return HttpResponse.json({ code, message: code }, { status });
}

interface RouteRequest<Body> {
  user: TestUser;
  params: PathParams;
  query: URLSearchParams;
  body: Body;
}

/** A route that needs a session. `respond` returns a JSON body, a `Response`, or nothing for 204. */
export function defineRoute<Body>(
  method: keyof typeof http,
  path: string,
  respond: (request: RouteRequest<Body>) => JsonBodyType | Response | void,
) {
  return http[method](API_URL + path, async ({ request, params }) => {
    const user = findUserByToken(request.headers.get('Authorization')?.replace('Bearer ', ''));
    if (!user) return createErrorResponse(401, 'unauthorized');

    const body = JSON.parse((await request.text()) || 'null');
    const result = respond({ user, params, query: new URL(request.url).searchParams, body });
    if (result instanceof Response) return result;
    return result === undefined
      ? new HttpResponse(null, { status: 204 })
      : HttpResponse.json(result);
  });
}
