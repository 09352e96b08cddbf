import { createApi } from '../api/createApi';
import type { AuthResponse, Schemas } from '../api/types';
import { PREFERENCES } from '../store/preferences';
import { removeClub, updateAccount } from '../store/thunks/account';
import { writePersistedValue } from '../store/thunks/persistedValues';
import type { DataLayer } from './createDataLayer';

/** The calls that change who is signed in, or which clubs they have. */
export function createAuthActions(dataLayer: DataLayer) {
  const { api, authenticator, scheduler, serverUrl, adapter, store } =
    dataLayer;

  function completeSignIn(response: AuthResponse) {
    authenticator.signIn(response);
    void scheduler.requestSync();
    return {
      user: response.user,
      isPasswordCleared: response.passwordCleared === true,
    };
  }

  /** Pulls a club that the user has just joined, and makes it the active one. */
  async function enterClub(clubId: string): Promise<void> {
    store.dispatch(writePersistedValue(PREFERENCES.activeClubId, clubId));
    // Until a pull succeeds, a user with no other club sees the download screen.
    const hasSynced = await scheduler.requestSync();
    if (!hasSynced && store.getState().account.clubs.length === 0) {
      store.dispatch(updateAccount({ hasDownloaded: false }));
    }
  }

  return {
    signUp: async (credentials: Schemas['Credentials']) =>
      completeSignIn(await api.auth.signUp(credentials)),

    signIn: async (credentials: Schemas['Credentials']) =>
      completeSignIn(await api.auth.logIn(credentials)),

    /** Signs in, or confirms the address, with `{email, code}` or `{token}`. */
    verify: async (request: Schemas['VerifyRequest']) =>
      completeSignIn(await api.auth.verify(request)),

    /** Works offline. Unsent changes wait for this user's next sign-in. */
    signOut(): void {
      const { session } = authenticator;
      authenticator.signOut('signedOut');
      // Without a connection the tokens are only forgotten, and expire.
      createApi({ serverUrl, adapter, getAuthSession: () => session })
        .auth.logOut()
        .catch(() => undefined);
    },

    async deleteAccount(): Promise<void> {
      // A concurrent sync may find the tokens rejected and close the storage.
      const { records, cache } = dataLayer.persistence.requireUser();
      await api.account.delete();
      authenticator.signOut('signedOut');
      records.clear();
      cache.clear();
    },

    /** A display name ends onboarding, so create or join the club first. */
    async updateProfile(update: Schemas['AccountUpdate']): Promise<void> {
      const user = await api.account.update(update);
      // A pull that is already in flight would bring the old profile back.
      await scheduler.requestSync();
      store.dispatch(updateAccount({ user }));
    },

    /** Keep `id` the same across retries, so that one club is created. */
    async createClub(creation: Schemas['ClubCreation']): Promise<void> {
      const club = await api.clubs.create(creation);
      await enterClub(club.id);
    },

    async acceptInvite(token: string): Promise<Schemas['Membership']> {
      const membership = await api.invites.accept(token);
      await enterClub(membership.clubId);
      return membership;
    },

    async leaveClub({ id, clubId }: Schemas['Membership']): Promise<void> {
      await api.memberships.remove(id);
      store.dispatch(removeClub(clubId));
    },

    async deleteClub(clubId: string): Promise<void> {
      await api.clubs.delete(clubId);
      store.dispatch(removeClub(clubId));
    },
  };
}

export type AuthActions = ReturnType<typeof createAuthActions>;
