import type { api } from '../api/api';

type Endpoints = typeof api.endpoints;

/** A call of any API mutation, in the form that the outbox stores. It must be idempotent. */
export type Mutation = {
  [Operation in keyof Endpoints]: Endpoints[Operation] extends { useMutation: unknown }
    ? { operation: Operation; args: Endpoints[Operation]['Types']['QueryArg'] }
    : never;
}[keyof Endpoints];
