export type VehicleServices = object;

export function createVehicleServices(_dependencies: object): VehicleServices {
  return {};
}
