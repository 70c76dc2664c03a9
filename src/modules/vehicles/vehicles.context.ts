import { createRequiredContext } from '../../core/state/required-context';
import type { VehicleServices } from './vehicles.services';

export const [VehicleServicesProvider, useVehicleServices] =
  createRequiredContext<VehicleServices>('VehicleServices');
