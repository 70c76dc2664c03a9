import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Banner,
  EmptyState,
  LoadingState,
  Screen,
} from '../../../../shared/components';
import { DriverSheet } from '../../components/driver-sheet.component';
import { InviteSheet } from '../../components/invite-sheet.component';
import { RemoveLinkSheet } from '../../components/remove-link-sheet.component';
import { useDataUseNote } from '../../hooks/use-data-use-note.hook';
import { LinkSections } from './link-sections.component';
import { styles } from './live.style';
import { useLiveViewModel } from './live.view-model';

const REFRESH_FAILURE_TEXTS = {
  offline: {
    title: "You're offline",
    message: 'Connect to the internet to watch a driver or manage viewers.',
  },
  unreachable: {
    title: "Can't reach Clearmile",
    message: "Check your connection. We'll keep trying.",
  },
};

export function LiveScreen(): ReactElement {
  const viewModel = useLiveViewModel();
  const { user, links, refreshFailure, sheet, closeSheet } = viewModel;
  const dataUseNote = useDataUseNote();
  const failure = refreshFailure && REFRESH_FAILURE_TEXTS[refreshFailure];

  return (
    <Screen
      title="Live"
      actions={[
        {
          icon: 'person-add-outline',
          label: 'Add viewer',
          onPress: viewModel.openInviteSheet,
        },
      ]}
    >
      {links && failure && (
        <Banner
          icon="cloud-offline-outline"
          message={`${failure.title}. ${failure.message}`}
        />
      )}
      {!user.isEmailVerified && (
        <Banner
          tone="primary"
          icon="mail-unread-outline"
          message="Invited to watch someone? Verify your email to see your invitations."
          actionLabel="Verify email"
          onPress={viewModel.openEmailVerification}
        />
      )}
      {links && <LinkSections links={links} viewModel={viewModel} />}
      {!links && failure && (
        <EmptyState icon="cloud-offline-outline" tone="warning" {...failure} />
      )}
      {!links && !failure && <LoadingState />}
      {links && (
        <View style={styles.notes}>
          <AppText variant="caption" align="center">
            Viewers see your video, speed and position only while you are live.
            They never see your trips.
          </AppText>
          <AppText variant="caption" align="center">
            {dataUseNote}
          </AppText>
        </View>
      )}

      {sheet?.type === 'invite' && <InviteSheet onClose={closeSheet} />}
      {sheet?.type === 'driver' && (
        <DriverSheet
          link={sheet.link}
          onWatch={viewModel.openWatchScreen}
          onLeave={viewModel.confirmSharedLinkRemoval}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'removal' && (
        <RemoveLinkSheet removal={sheet.removal} onClose={closeSheet} />
      )}
    </Screen>
  );
}
