import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../../core/api/api-error';
import { Button, Card, ListRow, showToast } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { useViewerLinkMutation } from '../hooks/use-viewer-links.hook';
import { useLiveServices } from '../live.context';
import type { SharedLink } from '../repositories/viewer-link.repository';

interface InvitationCardProps {
  link: SharedLink;
  onDecline(link: SharedLink): void;
}

export function InvitationCard({
  link,
  onDecline,
}: InvitationCardProps): ReactElement {
  const { mutateAsync: acceptLink, isPending } = useViewerLinkMutation(
    useLiveServices().viewerLinks.acceptLink,
  );

  function acceptInvitation(): void {
    acceptLink(link.id).then(
      () => showToast('Invitation accepted', 'success'),
      error => showToast(toApiError(error).message, 'error'),
    );
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="mail-unread-outline"
        title={`${link.driverName} invited you to watch`}
        subtitle={link.driverEmail}
      />
      <View style={styles.actions}>
        <Button
          label="Decline"
          variant="secondary"
          isCompact
          isDisabled={isPending}
          onPress={() => onDecline(link)}
          style={styles.action}
        />
        <Button
          label="Accept"
          isCompact
          isLoading={isPending}
          onPress={acceptInvitation}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACING.gap,
    padding: SPACING.card,
    paddingTop: 2,
  },
  action: { flex: 1 },
});
