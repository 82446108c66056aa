/** A refusal that reaches the client as `{ code, message }`. Clients branch on `code`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Also the answer for a resource whose existence the caller must not learn. */
export class NotFoundError extends ApiError {
  constructor(resource: string, id: string) {
    super(404, `${resource}_not_found`, `${resource} ${id} was not found`);
  }
}

/** The app opens the paywall on this status. */
export class PremiumRequiredError extends ApiError {
  constructor(action: string) {
    super(402, 'premium_required', `${action} requires premium`);
  }
}
