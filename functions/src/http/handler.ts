import type { EndpointName, EndpointRequest, EndpointResponse } from '@gallwise/core';

/** Claims of the verified ID token. */
export type Caller = { userId: string; signedInAtMs: number };

export type Handler<Name extends EndpointName> = (
  request: EndpointRequest<Name>,
  caller: Caller,
) => Promise<EndpointResponse<Name>>;

export type Handlers<Names extends EndpointName = EndpointName> = { [Name in Names]: Handler<Name> };
