import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../../shared/components';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import type { Moment } from '../interfaces/moment.interface';

interface EvidenceButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'isCompact' | 'style' | 'variant'
> {
  exporter: TripExporter;
  moment: Moment;
}

export function EvidenceButton({
  exporter,
  moment,
  ...buttonProps
}: EvidenceButtonProps): ReactElement {
  const { pendingRequest, startExport } = exporter;
  return (
    <Button
      {...buttonProps}
      label="Export evidence"
      icon="share-outline"
      isLoading={
        pendingRequest?.kind === 'evidence' &&
        pendingRequest.moment.timestampMs === moment.timestampMs
      }
      onPress={() => startExport({ kind: 'evidence', moment })}
    />
  );
}
