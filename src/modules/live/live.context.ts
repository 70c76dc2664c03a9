import { createRequiredContext } from '../../core/state/required-context';
import type { LiveServices } from './live.services';

export const [LiveServicesProvider, useLiveServices] =
  createRequiredContext<LiveServices>('LiveServices');
