import type { ReactElement } from 'react';

import { Button } from '../buttons/button.component';
import { Sheet, type SheetProps } from './sheet.component';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open while the action runs or after it fails. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'dangerFilled' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
