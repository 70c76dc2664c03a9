import { createRequiredContext } from '../../core/state/required-context';
import type { SyncServices } from './sync.services';

export const [SyncServicesProvider, useSyncServices] =
  createRequiredContext<SyncServices>('SyncServices');
