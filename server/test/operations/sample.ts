import type { Actor } from './actors';
import type { Consortium } from './consortium';

export interface SampleRequest {
  /** Overrides the consortium's `defaultParams`. */
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is, and anything else as JSON. */
  body?: unknown;
}

/** One row of the permission matrix, with a request that the bad-input tests also start from. */
export interface Sample {
  /** Everyone else must be refused. The bad-input tests send as the first of these. */
  allowedActors: readonly [Actor, ...Actor[]];
  /** They may call the operation, but from them this request breaks a rule. */
  rejectedActors?: readonly Actor[];
  createRequest?(consortium: Consortium): SampleRequest | Promise<SampleRequest>;
}

/** By the OpenAPI operationId. */
export type Samples = Record<string, Sample>;
