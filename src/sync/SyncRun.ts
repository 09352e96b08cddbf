import type { Api } from '../api/createApi';
import type { AppStore } from '../store/createStore';
import type { UserStorage } from '../store/persistence/Persistence';

/** What the steps of one sync run share. */
export interface SyncRun {
  api: Api;
  store: AppStore;
  storage: UserStorage;
  getDeviceTimeMs(): number;
  /** Settles like `request`, but rejects if the user has signed out since. */
  awaitResponse<Body>(request: Promise<Body>): Promise<Body>;
}
