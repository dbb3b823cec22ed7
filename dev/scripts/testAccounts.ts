import { randomUUID } from 'node:crypto';
import type { EndpointName, EndpointRequest, EndpointResponse } from '@gallwise/core';
import { TEST_LOGIN } from '../stack';
import { localStack } from './localStack';

export type TestAccount = { userId: string; email: string; password: string; idToken: string };

function postJson(url: string, body: unknown, idToken?: string): Promise<Response> {
  const headers = { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** Creates an account in the Auth emulator. Rejects with `EMAIL_EXISTS` if `email` is in use. */
export async function createTestAccount(email = `${randomUUID().slice(0, 13)}@gallwise.test`): Promise<TestAccount> {
  const { password } = TEST_LOGIN;
  const url = `${localStack.authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo`;
  const response = await postJson(url, { email, password, returnSecureToken: true });
  if (!response.ok) throw new Error(`accounts:signUp failed: ${await response.text()}`);
  const { localId, idToken } = (await response.json()) as { localId: string; idToken: string };
  return { userId: localId, email, password, idToken };
}

/** Sends any `body` to the emulated function `name`, signed out if `idToken` is omitted. */
export function postToFunction(name: string, body: unknown, idToken?: string): Promise<Response> {
  return postJson(`${localStack.functionsUrl}/${name}`, body, idToken);
}

/** Calls the emulated function `name` as `account`. Rejects on a non-2xx reply. */
export async function callFunction<Name extends EndpointName>(
  account: TestAccount,
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointResponse<Name>> {
  const response = await postToFunction(name, request, account.idToken);
  if (!response.ok) throw new Error(`${name} returned ${response.status}: ${await response.text()}`);
  return (await response.json()) as EndpointResponse<Name>;
}
