export type TripServices = object;

export function createTripServices(_dependencies: object): TripServices {
  return {};
}
