import { type ReactElement, useState } from 'react';

import {
  Button,
  ListCard,
  QueryContent,
  Sheet,
} from '../../../shared/components';
import { useDataUseNote } from '../hooks/use-data-use-note.hook';
import { useViewerLinks } from '../hooks/use-viewer-links.hook';
import type { ViewerLink } from '../repositories/viewer-link.repository';
import { describeRevocation } from '../utils/link-removal.util';
import { InviteSheet } from './invite-sheet.component';
import { RemoveLinkSheet } from './remove-link-sheet.component';
import { ViewerRow } from './viewer-row.component';

/** Manages viewers during a trip, when the Live tab is out of reach. */
export function ViewersSheet({ onClose }: { onClose(): void }): ReactElement {
  const query = useViewerLinks(true);
  const [linkToRevoke, setLinkToRevoke] = useState<ViewerLink | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const dataUseNote = useDataUseNote();

  if (isInviting) {
    return <InviteSheet onClose={onClose} />;
  }
  if (linkToRevoke) {
    return (
      <RemoveLinkSheet
        removal={describeRevocation(linkToRevoke)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title="Your viewers"
      message={`${dataUseNote} Park before you make changes.`}
      onClose={onClose}
    >
      <QueryContent
        query={query}
        errorTitle="Couldn't load your viewers"
        errorMessage="Check your connection. End Live stops sharing with everyone."
      >
        {({ viewers }) =>
          viewers.length > 0 && (
            <ListCard>
              {viewers.map(link => (
                <ViewerRow
                  key={link.id}
                  link={link}
                  onRevoke={setLinkToRevoke}
                />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      <Button
        label="Invite a viewer"
        icon="person-add-outline"
        variant="secondary"
        onPress={() => setIsInviting(true)}
      />
    </Sheet>
  );
}
