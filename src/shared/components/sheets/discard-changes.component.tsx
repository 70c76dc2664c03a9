import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from './confirm-sheet.component';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardChangesSheet({
  isOpen,
  onClose,
  onDiscard,
}: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}

/** Asks before its screen is removed while `hasChanges` is true. */
export function DiscardChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
