import type { EndpointName, EndpointRequest, EndpointResponse } from '@gallwise/core';

/** Claims of the verified ID token. */
export type Identity = { userId: string; signedInAtMs: number };

/** `signal` aborts with a `timeout` error shortly before the request's time limit, and when the client disconnects. */
export type Caller = Identity & { signal: AbortSignal };

export type Handler<Name extends EndpointName> = (
  request: EndpointRequest<Name>,
  caller: Caller,
) => Promise<EndpointResponse<Name>>;

export type Handlers<Names extends EndpointName = EndpointName> = { [Name in Names]: Handler<Name> };
