import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import { isAuthResponse } from './responseGuards';
import type { AuthResponse, Schemas } from './types';

export function createAuthApi(client: AxiosInstance) {
  function authenticate(path: string, body: object, isAnonymous: boolean) {
    return readBody<AuthResponse>(
      client.post(path, body, { isAnonymous, isExpectedBody: isAuthResponse }),
    );
  }

  return {
    signUp: (credentials: Schemas['Credentials']) =>
      authenticate('/auth/signup', credentials, true),
    logIn: (credentials: Schemas['Credentials']) =>
      authenticate('/auth/login', credentials, true),
    /** Sends the bearer token, if any, so that confirming keeps the password. */
    verify: (request: Schemas['VerifyRequest']) =>
      authenticate('/auth/verify', request, false),
    requestSignInCode: (email: string) =>
      readBody<void>(
        client.post('/auth/magic', { email }, { isAnonymous: true }),
      ),
    logOut: () => readBody<void>(client.post('/auth/logout')),
  };
}
