import type { AxiosAdapter } from 'axios';
import { saveSignIn } from '../../dev/saveSignIn';
import { createInMemoryStorage } from '../../dev/standIns/createInMemoryStorage';
import { RequestError } from '../../src/api/RequestError';
import type { AuthResponse } from '../../src/api/types';
import type { KeyValueStorage } from '../../src/services/storage/types';
import type { AppThunk } from '../../src/store/createStore';
import {
  createDataLayer,
  type DataLayer,
} from '../../src/sync/createDataLayer';
import { synchronize } from '../../src/sync/synchronize';

/** One run of the app, which dies when it has used up its storage writes. */
class AppProcess {
  remainingWriteCount = Infinity;
  isDead = false;

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      set: (key, value) => {
        this.consumeWrite();
        storage.set(key, value);
      },
      remove: key => {
        this.consumeWrite();
        storage.remove(key);
      },
    };
  }

  private consumeWrite(): void {
    this.isDead ||= this.remainingWriteCount === 0;
    if (this.isDead) {
      throw new Error('the simulated process is dead');
    }
    this.remainingWriteCount -= 1;
  }
}

/** The app's real data layer, on storage that outlives its process. */
export class SimulatedDevice {
  dataLayer!: DataLayer;
  clockErrorMs = 0;
  /** The documents that a screen has open as drafts. */
  readonly openIds = new Set<string>();
  crashCount = 0;

  private process!: AppProcess;
  private isSyncing = false;
  private readonly storages = {
    storage: createInMemoryStorage(),
    cacheStorage: createInMemoryStorage(),
    secureStorage: createInMemoryStorage(),
  };

  constructor(
    private readonly serverUrl: string,
    private readonly adapter: AxiosAdapter,
    auth: AuthResponse,
  ) {
    saveSignIn(this.storages, auth);
    this.restart();
  }

  restart(): void {
    const process = new AppProcess();
    if (this.process) {
      this.process.isDead = true;
    }
    this.process = process;
    this.isSyncing = false;
    this.openIds.clear();
    this.dataLayer = createDataLayer({
      serverUrl: this.serverUrl,
      adapter: config =>
        process.isDead
          ? Promise.reject(new Error('no process'))
          : this.adapter(config),
      storage: process.wrapStorage(this.storages.storage),
      cacheStorage: process.wrapStorage(this.storages.cacheStorage),
      secureStorage: process.wrapStorage(this.storages.secureStorage),
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
    });
  }

  /** The process dies in place of the write that follows `writeCount` more. */
  scheduleCrash(writeCount: number): void {
    this.process.remainingWriteCount = writeCount;
  }

  getState() {
    return this.dataLayer.store.getState();
  }

  /** Returns undefined when the process died, so that nothing was reported. */
  run<Result>(thunk: AppThunk<Result>): { result: Result } | undefined {
    try {
      return { result: this.dataLayer.store.dispatch(thunk) };
    } catch (error) {
      this.recover(this.process, error);
      return undefined;
    }
  }

  /** Does nothing while this process is already syncing. */
  async sync(): Promise<void> {
    const { process } = this;
    if (this.isSyncing) {
      return;
    }
    this.isSyncing = true;
    try {
      await synchronize(this.dataLayer);
    } catch (error) {
      this.recover(process, error);
    }
    if (process === this.process) {
      this.isSyncing = false;
    }
  }

  private recover(process: AppProcess, error: unknown): void {
    if (process.isDead && process === this.process) {
      this.crashCount += 1;
      this.restart();
    } else if (!process.isDead && !isLostRequest(error)) {
      throw error;
    }
  }
}

function isLostRequest(error: unknown): boolean {
  return error instanceof RequestError && error.code === 'unreachable';
}
