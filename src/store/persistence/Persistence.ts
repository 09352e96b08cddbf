import type { KeyValueStorage } from '../../services/storage/types';
import { DocumentCache } from './DocumentCache';
import { RecordStore } from './RecordStore';
import { ValueStore } from './ValueStore';

/** The format version. A change to any record's shape needs a new one. */
const FORMAT_PREFIX = 'v1/';

export interface Storages {
  storage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

/** Everything that the device holds for one user. */
export interface UserStorage {
  /** The parent scope of `mutations`, `drafts` and `values`. */
  records: RecordStore;
  mutations: RecordStore;
  drafts: RecordStore;
  values: ValueStore;
  cache: DocumentCache;
}

export class Persistence {
  readonly secrets: RecordStore;
  readonly deviceValues: ValueStore;
  /** Undefined while nobody is signed in. */
  user: UserStorage | undefined;

  constructor(
    private readonly storages: Storages,
    private readonly onCacheCorruption: () => void,
  ) {
    this.secrets = new RecordStore(storages.secureStorage, FORMAT_PREFIX);
    this.deviceValues = new ValueStore(
      new RecordStore(storages.storage, `${FORMAT_PREFIX}device/`),
    );
  }

  openUser(userId: string): UserStorage {
    const prefix = `${FORMAT_PREFIX}user/${userId}/`;
    const records = new RecordStore(this.storages.storage, prefix);
    this.user = {
      records,
      mutations: records.createScope('mutation'),
      drafts: records.createScope('draft'),
      values: new ValueStore(records.createScope('value')),
      cache: new DocumentCache(
        new RecordStore(this.storages.cacheStorage, prefix),
        this.onCacheCorruption,
      ),
    };
    return this.user;
  }

  closeUser(): void {
    this.user = undefined;
  }

  requireUser(): UserStorage {
    if (this.user === undefined) {
      throw new Error('user storage is closed: nobody is signed in');
    }
    return this.user;
  }
}
