import type { KeyValueStorage } from '../../services/storage/types';

export type Guard<Value> = (value: unknown) => value is Value;

/** A write to the device's storage failed, usually because it is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`cannot write storage key ${key}: ${String(cause)}`);
    this.name = 'StorageError';
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON records under one key prefix, validated as they are read. */
export class RecordStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  createScope(name: string): RecordStore {
    return new RecordStore(this.storage, `${this.prefix}${name}/`);
  }

  /** Returns undefined for an absent record, and for a corrupt one. */
  read<Value>(
    key: string,
    isValid: Guard<Value>,
    onCorrupt?: () => void,
  ): Value | undefined {
    const text = this.storage.getString(this.prefix + key);
    if (text === undefined) {
      return undefined;
    }
    const value = parseJson(text);
    if (isValid(value)) {
      return value;
    }
    onCorrupt?.();
    return undefined;
  }

  /** Reads every record, and removes and reports the corrupt ones. */
  readAll<Value>(isValid: Guard<Value>, onCorrupt: () => void): Value[] {
    return this.listKeys().flatMap(key => {
      const value = this.read(key, isValid, () => {
        onCorrupt();
        this.remove(key);
      });
      return value === undefined ? [] : [value];
    });
  }

  write(key: string, value: unknown): void {
    try {
      this.storage.set(this.prefix + key, JSON.stringify(value));
    } catch (error) {
      throw new StorageError(this.prefix + key, error);
    }
  }

  remove(key: string): void {
    this.storage.remove(this.prefix + key);
  }

  /** Takes time in proportion to all keys of the underlying storage. */
  listKeys(): string[] {
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  clear(): void {
    this.listKeys().forEach(key => this.remove(key));
  }
}
