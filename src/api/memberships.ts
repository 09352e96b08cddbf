import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

type Membership = Schemas['Membership'];

export function createMembershipsApi(client: AxiosInstance) {
  return {
    changeRole: (id: string, role: Schemas['Role']) =>
      readBody<Membership>(client.patch(`/memberships/${id}`, { role })),
    /** Revokes a member, cancels an invite, or leaves the club. */
    remove: (id: string) => readBody<void>(client.delete(`/memberships/${id}`)),
    resendInvite: (id: string) =>
      readBody<Membership>(client.post(`/memberships/${id}/resend`)),
  };
}
