import { createRequiredContext } from '../../core/state/required-context';
import type { HistoryServices } from './history.services';

export const [HistoryServicesProvider, useHistoryServices] =
  createRequiredContext<HistoryServices>('HistoryServices');
