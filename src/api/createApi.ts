import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createCapabilitiesApi } from './capabilities';
import { createClient, type ClientOptions } from './client';
import { createClubsApi } from './clubs';
import { createDocumentsApi } from './documents';
import { createInvitesApi } from './invites';
import { createMembershipsApi } from './memberships';
import { createSupportApi } from './support';

/** Every call resolves with the response body or rejects with a RequestError. */
export function createApi(options: ClientOptions) {
  const client = createClient(options);
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    capabilities: createCapabilitiesApi(client),
    clubs: createClubsApi(client),
    documents: createDocumentsApi(client),
    invites: createInvitesApi(client),
    memberships: createMembershipsApi(client),
    support: createSupportApi(client),
  };
}

export type Api = ReturnType<typeof createApi>;
