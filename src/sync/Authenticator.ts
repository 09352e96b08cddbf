import type { AuthSession } from '../api/client';
import type { AuthResponse, Tokens } from '../api/types';
import type { AppStore } from '../store/createStore';
import type { Persistence } from '../store/persistence/Persistence';
import {
  isCredentials,
  type Credentials,
} from '../store/persistence/recordGuards';
import { updateAccount } from '../store/thunks/account';
import {
  closeSession,
  openSession,
  type SessionEndReason,
} from '../store/thunks/session';

const CREDENTIALS_KEY = 'credentials';

/** Holds the tokens, and opens and closes the signed-in user's data. */
export class Authenticator {
  session: AuthSession | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly persistence: Persistence,
  ) {
    const credentials = persistence.secrets.read(
      CREDENTIALS_KEY,
      isCredentials,
    );
    if (credentials) {
      this.session = this.createSession(credentials.userId, credentials);
      store.dispatch(openSession(credentials.userId));
    }
  }

  signIn(response: AuthResponse): void {
    const { user } = response;
    const previousUserId = this.store.getState().session.userId;
    if (previousUserId !== undefined && previousUserId !== user.id) {
      this.signOut('signedOut');
    }
    this.writeCredentials(user.id, response);
    this.session = this.createSession(user.id, response);
    if (previousUserId !== user.id) {
      this.store.dispatch(openSession(user.id));
    }
    this.store.dispatch(updateAccount({ user }));
  }

  signOut(reason: SessionEndReason): void {
    if (this.session) {
      this.session = undefined;
      this.persistence.secrets.remove(CREDENTIALS_KEY);
      this.store.dispatch(closeSession(reason));
    }
  }

  private writeCredentials(userId: string, tokens: Tokens): void {
    const { accessToken, refreshToken } = tokens;
    const credentials: Credentials = { userId, accessToken, refreshToken };
    this.persistence.secrets.write(CREDENTIALS_KEY, credentials);
  }

  /** A session that has ended touches neither storage nor the store. */
  private createSession(userId: string, initialTokens: Tokens): AuthSession {
    let tokens = initialTokens;
    const session: AuthSession = {
      getTokens: () => tokens,
      setTokens: newTokens => {
        if (this.session === session) {
          this.writeCredentials(userId, newTokens);
        }
        tokens = newTokens;
      },
      onAuthExpired: () => {
        if (this.session === session) {
          this.signOut('expired');
        }
      },
    };
    return session;
  }
}
