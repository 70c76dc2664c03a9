import { createRequiredContext } from '../../core/state/required-context';
import type { RecordingServices } from './recording.services';

export const [RecordingServicesProvider, useRecordingServices] =
  createRequiredContext<RecordingServices>('RecordingServices');
