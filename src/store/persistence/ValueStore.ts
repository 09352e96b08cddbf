import type { RecordStore } from './RecordStore';

/**
 * Describes one small persisted value. Define it once, at module level, and
 * read it with `usePersistedValue`:
 *
 *     const PENDING_INVITE: PersistedValue<string | undefined> = {
 *       key: 'pendingInviteToken',
 *       scope: 'device',
 *       schema: yup.string(),
 *       defaultValue: undefined,
 *     };
 */
export interface PersistedValue<Value> {
  key: string;
  /** A `device` value is shared by all users and exists before sign-in. */
  scope: 'device' | 'user';
  /** A yup schema. A stored value that fails it reads as `defaultValue`. */
  schema: { isValidSync(value: unknown, options: { strict: true }): boolean };
  defaultValue: Value;
}

/** Reads each value from storage once, so that it keeps its object identity. */
export class ValueStore {
  private readonly values = new Map<string, unknown>();

  constructor(private readonly records: RecordStore) {}

  get<Value>({ key, schema, defaultValue }: PersistedValue<Value>): Value {
    if (!this.values.has(key)) {
      const isValid = (value: unknown): value is Value =>
        schema.isValidSync(value, { strict: true });
      this.values.set(key, this.records.read(key, isValid));
    }
    const value = this.values.get(key);
    return value === undefined ? defaultValue : (value as Value);
  }

  set<Value>({ key }: PersistedValue<Value>, value: Value): void {
    if (value === undefined) {
      this.records.remove(key);
    } else {
      this.records.write(key, value);
    }
    this.values.set(key, value);
  }
}
