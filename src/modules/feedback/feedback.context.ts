import { createRequiredContext } from '../../core/state/required-context';
import type { FeedbackServices } from './feedback.services';

export const [FeedbackServicesProvider, useFeedbackServices] =
  createRequiredContext<FeedbackServices>('FeedbackServices');
