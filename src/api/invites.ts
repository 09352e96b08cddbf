import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

type Membership = Schemas['Membership'];

function getInvitePath(token: string): string {
  return `/invites/${encodeURIComponent(token)}`;
}

export function createInvitesApi(client: AxiosInstance) {
  return {
    create: (clubId: string, creation: Schemas['InviteCreation']) =>
      readBody<Membership>(client.post(`/clubs/${clubId}/invites`, creation)),
    /** Describes an invite without consuming it, also before sign-in. */
    get: (token: string) =>
      readBody<Schemas['InviteSummary']>(
        client.get(getInvitePath(token), { isAnonymous: true }),
      ),
    accept: (token: string) =>
      readBody<Membership>(client.post(`${getInvitePath(token)}/accept`)),
  };
}
