export type StorageServices = object;

export function createStorageServices(_dependencies: object): StorageServices {
  return {};
}
