import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../../core/adapters.context';
import { showToast } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { Moment } from '../interfaces/moment.interface';
import type { TimelineSegment } from '../interfaces/timeline.interface';
import type { TripDetail } from '../interfaces/trip.interface';
import { useTripServices } from '../trips.context';
import { DownloadError } from '../utils/download-error.util';
import { buildTimeline, hasVideoAt } from '../utils/timeline.util';

type ExportRequest =
  | { kind: 'segment'; segment: TimelineSegment }
  | { kind: 'route' }
  | { kind: 'evidence'; moment: Moment; isLocalOnly?: boolean };

export interface TripExporter {
  pendingRequest: ExportRequest | null;
  failure: { request: ExportRequest; error: Error } | null;
  /** Does nothing while another export is pending. */
  startExport(request: ExportRequest): void;
  dismissFailure(): void;
}

export function useTripExport(detail: TripDetail): TripExporter {
  const { crashReporter } = useAdapters();
  const { shareEvidence, shareRoute, shareSegment } = useTripServices().exports;
  const formatter = useUnitFormatter();

  const mutation = useMutation({
    mutationFn(request: ExportRequest) {
      switch (request.kind) {
        case 'segment':
          return shareSegment(detail, request.segment);
        case 'route':
          return shareRoute(detail, formatter);
        case 'evidence':
          return shareEvidence(detail, { ...request, formatter });
      }
    },
    onMutate(request) {
      if (
        request.kind === 'evidence' &&
        !hasVideoAt(buildTimeline(detail), request.moment.timestampMs)
      ) {
        showToast(
          'This evidence has no video of the moment. Its summary says why.',
          'info',
        );
      }
    },
    onError(error) {
      if (!(error instanceof DownloadError)) {
        crashReporter.reportError(error);
      }
    },
  });

  return {
    pendingRequest: mutation.isPending ? mutation.variables : null,
    failure: mutation.isError
      ? { request: mutation.variables, error: mutation.error }
      : null,
    startExport(request) {
      if (!mutation.isPending) {
        mutation.mutate(request);
      }
    },
    dismissFailure: mutation.reset,
  };
}
