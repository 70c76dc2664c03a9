import type { Adapters } from './interfaces/adapters.interface';
import { createRequiredContext } from './state/required-context';

export const [AdaptersProvider, useAdapters] =
  createRequiredContext<Adapters>('Adapters');
