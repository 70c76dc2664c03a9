import { createRequiredContext } from '../../core/state/required-context';
import type { ReportServices } from './reports.services';

export const [ReportServicesProvider, useReportServices] =
  createRequiredContext<ReportServices>('ReportServices');
