import type { AccountDependencies } from '../../core/account-dependencies';
import type { FeedbackServices } from '../feedback/feedback.services';
import {
  createReportRepository,
  type ReportRepository,
} from './repositories/report.repository';
import {
  createReportService,
  type ReportService,
} from './services/report.service';

interface ReportDependencies extends Pick<AccountDependencies, 'database'> {
  feedback: FeedbackServices;
}

export interface ReportServices {
  reportRepository: ReportRepository;
  reports: ReportService;
}

export function createReportServices({
  database,
  feedback,
}: ReportDependencies): ReportServices {
  const reportRepository = createReportRepository(database);
  return {
    reportRepository,
    reports: createReportService(reportRepository, feedback),
  };
}
