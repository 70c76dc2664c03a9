export type HistoryServices = object;

export function createHistoryServices(_dependencies: object): HistoryServices {
  return {};
}
