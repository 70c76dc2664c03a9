import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { OdometerEntry } from '../../../../core/database/schema';
import { Button, ConfirmSheet, showToast } from '../../../../shared/components';
import { useFailureHandler } from '../../../../shared/hooks/use-failure-handler.hook';
import { formatDate } from '../../../../shared/utils/date-format.util';
import { toLocalDate } from '../../../../shared/utils/local-date.util';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { useVehicleServices } from '../../vehicles.context';

interface DeleteReadingButtonProps {
  entry: OdometerEntry;
  onDeleted: () => void;
}

export function DeleteReadingButton({
  entry,
  onDeleted,
}: DeleteReadingButtonProps): ReactElement {
  const { odometer } = useVehicleServices();
  const formatter = useUnitFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => odometer.deleteManualEntry(entry.id),
    onSuccess() {
      showToast('Reading deleted');
      setIsConfirming(false);
      onDeleted();
    },
    onError: useFailureHandler("Couldn't delete this reading. Try again."),
  });
  return (
    <>
      <Button
        label="Delete reading"
        variant="danger"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this reading?"
        message={`${formatter.formatOdometer(entry.readingKm)} on ${formatDate(toLocalDate(entry.recordedAt))} will be removed. Later trips will count from the reading before it, if there is one.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
      />
    </>
  );
}
