export type ReportServices = object;

export function createReportServices(_dependencies: object): ReportServices {
  return {};
}
