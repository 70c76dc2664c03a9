import { createRequiredContext } from '../../core/state/required-context';
import type { AuthServices } from './auth.services';

export const [AuthServicesProvider, useAuthServices] =
  createRequiredContext<AuthServices>('AuthServices');
