import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListCard,
  Section,
} from '../../../../shared/components';
import { DriverRow } from '../../components/driver-row.component';
import { InvitationCard } from '../../components/invitation-card.component';
import { ViewerRow } from '../../components/viewer-row.component';
import { WatchNote } from '../../components/watch-note.component';
import type { ViewerLinkList } from '../../repositories/viewer-link.repository';
import type { LiveViewModel } from './live.view-model';

interface LinkSectionsProps {
  links: ViewerLinkList;
  viewModel: LiveViewModel;
}

export function LinkSections({
  links: { shared, viewers },
  viewModel,
}: LinkSectionsProps): ReactElement {
  const [invitations, drivers] = partition(
    shared,
    link => link.state === 'pending',
  );
  const isOnlyViewer = shared.length > 0 && viewers.length === 0;
  return (
    <>
      {shared.length === 0 && viewers.length === 0 && (
        <EmptyState
          icon="radio-outline"
          title="Share the road, live"
          message={`Invite family or a fleet manager, then tap Go Live while you record. To watch a driver, ask them to invite ${viewModel.user.email}.`}
        />
      )}
      {invitations.length > 0 && (
        <Section title="Invitations">
          {invitations.map(link => (
            <InvitationCard
              key={link.id}
              link={link}
              onDecline={viewModel.confirmSharedLinkRemoval}
            />
          ))}
        </Section>
      )}
      {drivers.length > 0 && (
        <Section title="Shared with you">
          <ListCard>
            {drivers.map(link => (
              <DriverRow
                key={link.id}
                link={link}
                isStatusKnown={viewModel.refreshFailure === null}
                onWatch={viewModel.openWatchScreen}
                onPress={viewModel.openDriverSheet}
              />
            ))}
            <WatchNote />
          </ListCard>
        </Section>
      )}
      {viewers.length > 0 && (
        <Section title="Your viewers">
          <ListCard>
            {viewers.map(link => (
              <ViewerRow
                key={link.id}
                link={link}
                onRevoke={viewModel.confirmRevocation}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Button
        label="Invite a viewer"
        icon="person-add-outline"
        variant={
          isOnlyViewer || invitations.length > 0 ? 'secondary' : 'primary'
        }
        onPress={viewModel.openInviteSheet}
      />
    </>
  );
}
