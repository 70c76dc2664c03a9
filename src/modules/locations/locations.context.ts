import { createRequiredContext } from '../../core/state/required-context';
import type { LocationServices } from './locations.services';

export const [LocationServicesProvider, useLocationServices] =
  createRequiredContext<LocationServices>('LocationServices');
