import type { AxiosAdapter } from 'axios';
import { createApi } from '../api/createApi';
import { createStore } from '../store/createStore';
import { Persistence, type Storages } from '../store/persistence/Persistence';
import { syncRequested } from '../store/slices/sync';
import { Authenticator } from './Authenticator';
import { synchronize } from './synchronize';
import { SyncScheduler } from './SyncScheduler';

export interface DataLayerOptions extends Storages {
  serverUrl: string;
  /** Replaces axios's transport. */
  adapter?: AxiosAdapter;
  getDeviceTimeMs?: () => number;
}

/** Builds the store from storage. Nothing is sent until sync is started. */
export function createDataLayer(options: DataLayerOptions) {
  const { serverUrl, adapter, getDeviceTimeMs = () => Date.now() } = options;
  const persistence: Persistence = new Persistence(options, () => {
    // A corrupt record is found during a render, which must not dispatch.
    setTimeout(() => store.dispatch(syncRequested()), 0);
  });
  const store = createStore({ persistence, getDeviceTimeMs });
  const authenticator = new Authenticator(store, persistence);
  const api = createApi({
    serverUrl,
    adapter,
    getAuthSession: () => authenticator.session,
  });
  const dependencies = { api, store, persistence, getDeviceTimeMs };
  const scheduler = new SyncScheduler(() => synchronize(dependencies));

  return { ...dependencies, serverUrl, adapter, authenticator, scheduler };
}

export type DataLayer = ReturnType<typeof createDataLayer>;
