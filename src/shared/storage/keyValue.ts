/** The device's store. Only a single key is ever atomic. */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  set(key: string, text: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Runs work with no other writer active. It is not re-entrant. */
export type Lock = <T>(work: () => Promise<T>) => Promise<T>;

export interface DeviceStorage {
  keyValue: KeyValue;
  exclusive: Lock;
  /** Reports a key that another browser tab wrote, or null when it cleared everything. */
  onOutsideChange(listener: (key: string | null) => void): () => void;
}
