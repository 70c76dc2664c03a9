export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clearItems(): void;
}

export interface KeyValueStorageFactory {
  openStorage(storageId: string): KeyValueStorage;
}
