import { randomUUID } from 'node:crypto';
import type { Club } from '../../src/domain/documents/types';
import type { components } from '../../src/generated/api';
import type { TestServer } from './TestServer';

export type AuthResponse = components['schemas']['AuthResponse'];
type Credentials = components['schemas']['Credentials'];

/** A registered user, signed in to the API apart from any device. */
export class Account {
  readonly email: string;
  readonly password: string;

  constructor(
    readonly server: TestServer,
    { email, password }: Credentials,
    readonly auth: AuthResponse,
  ) {
    this.email = email;
    this.password = password;
  }

  request<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Body> {
    return this.server.request(method, path, body, {
      Authorization: `Bearer ${this.auth.accessToken}`,
      ...headers,
    });
  }

  createClub(name: string): Promise<Club> {
    return this.request('POST', '/clubs', { id: randomUUID(), name });
  }
}
