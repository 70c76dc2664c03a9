export interface SyncServices {
  startSync(): void;
  stopSync(): Promise<void>;
}

export async function createSyncServices(
  _dependencies: object,
): Promise<SyncServices> {
  return { startSync() {}, async stopSync() {} };
}
