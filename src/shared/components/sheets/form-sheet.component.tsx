import { type ReactElement, useState } from 'react';

import { DiscardChangesSheet } from './discard-changes.component';
import { Sheet, type SheetProps } from './sheet.component';

interface FormSheetProps extends SheetProps {
  hasChanges: boolean;
}

/** A `Sheet` that asks before closing while `hasChanges` is true. */
export function FormSheet({
  hasChanges,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        canSwipeToClose={!hasChanges}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </>
  );
}
