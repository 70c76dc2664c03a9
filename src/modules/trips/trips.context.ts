import { createRequiredContext } from '../../core/state/required-context';
import type { TripServices } from './trips.services';

export const [TripServicesProvider, useTripServices] =
  createRequiredContext<TripServices>('TripServices');
