import type { ReactElement } from 'react';

import { toApiError } from '../../../core/api/api-error';
import { Banner, ConfirmSheet, showToast } from '../../../shared/components';
import { useViewerLinkMutation } from '../hooks/use-viewer-links.hook';
import { useLiveServices } from '../live.context';
import type { LinkRemoval } from '../utils/link-removal.util';

interface RemoveLinkSheetProps {
  removal: LinkRemoval;
  onClose(): void;
}

export function RemoveLinkSheet({
  removal: { linkId, successMessage, ...texts },
  onClose,
}: RemoveLinkSheetProps): ReactElement {
  const { mutate, isPending, error } = useViewerLinkMutation(
    useLiveServices().viewerLinks.deleteLink,
  );

  function removeLink(): void {
    mutate(linkId, {
      onSuccess() {
        showToast(successMessage, 'success');
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      {...texts}
      isOpen
      isDestructive
      isLoading={isPending}
      onConfirm={removeLink}
      onClose={onClose}
    >
      {error && <Banner tone="danger" message={toApiError(error).message} />}
    </ConfirmSheet>
  );
}
