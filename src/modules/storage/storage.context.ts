import { createRequiredContext } from '../../core/state/required-context';
import type { StorageServices } from './storage.services';

export const [StorageServicesProvider, useStorageServices] =
  createRequiredContext<StorageServices>('StorageServices');
