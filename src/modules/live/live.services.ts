export type LiveServices = object;

export function createLiveServices(_dependencies: object): LiveServices {
  return {};
}
