import type { AuthResponse } from '../src/api/types';
import type { Storages } from '../src/store/persistence/Persistence';
import { createDataLayer } from '../src/sync/createDataLayer';

/** Writes a login response to `storages`, so that the next launch is signed in. */
export function saveSignIn(storages: Storages, response: AuthResponse): void {
  createDataLayer({ ...storages, serverUrl: '' }).authenticator.signIn(
    response,
  );
}
