import type { ReactElement } from 'react';

import { Button, Sheet } from '../../../shared/components';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import { DownloadError } from '../utils/download-error.util';

const FAILURE_MESSAGES = {
  segment:
    "Some of this video is only in your backup and couldn't be downloaded. Check your connection and try again.",
  track:
    "This trip's route couldn't be downloaded. Check your connection and try again.",
  other:
    'Your trip and its video are unchanged. Check that the phone has free space and try again.',
};

export function ExportFailureSheet({
  exporter,
}: {
  exporter: TripExporter;
}): ReactElement | null {
  const { failure, startExport, dismissFailure } = exporter;
  if (failure === null) {
    return null;
  }
  const { error, request } = failure;
  const cause = error instanceof DownloadError ? error.resource : 'other';
  return (
    <Sheet
      isOpen
      onClose={dismissFailure}
      title="Couldn't export"
      message={FAILURE_MESSAGES[cause]}
    >
      <Button label="Try again" onPress={() => startExport(request)} />
      {cause === 'segment' && request.kind === 'evidence' && (
        <Button
          label="Export what's on this phone"
          variant="secondary"
          onPress={() => startExport({ ...request, isLocalOnly: true })}
        />
      )}
    </Sheet>
  );
}
