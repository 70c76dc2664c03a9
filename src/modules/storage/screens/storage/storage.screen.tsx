import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import {
  Banner,
  EmptyState,
  ListCardItem,
  QueryContent,
  Screen,
  SectionLabel,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { DeleteVideoSheet } from '../../components/delete-video-sheet.component';
import { StorageSettings } from '../../components/storage-settings.component';
import { StorageWarningBanner } from '../../components/storage-warning-banner.component';
import { TripVideoRow } from '../../components/trip-video-row.component';
import { UsageCard } from '../../components/usage-card.component';
import { styles } from './storage.style';
import { useStorageViewModel } from './storage.view-model';

export function StorageScreen(): ReactElement {
  const today = useToday();
  const {
    state,
    videosQuery,
    backupActivity,
    backupMessage,
    videoToDelete,
    setVideoToDelete,
    openTrip,
  } = useStorageViewModel();
  const videos = videosQuery.data ?? [];

  return (
    <Screen title="Storage" hasBackButton isScrollable={false}>
      <FlatList
        data={videos}
        keyExtractor={video => video.trip.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {state && <UsageCard state={state} />}
            <StorageWarningBanner />
            <StorageSettings />
            {backupMessage !== null && (
              <Banner icon="cloud-offline-outline" message={backupMessage} />
            )}
            <SectionLabel title="Video by trip" />
          </View>
        }
        ListEmptyComponent={
          <QueryContent
            query={videosQuery}
            errorTitle="Couldn't load your video"
          >
            {() => (
              <EmptyState
                icon="film-outline"
                title="No video on this phone"
                message="Record a trip from Home and its video will be listed here."
              />
            )}
          </QueryContent>
        }
        renderItem={({ item: video, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === videos.length - 1}
          >
            <TripVideoRow
              video={video}
              today={today}
              backupActivity={backupActivity}
              onOpen={() => openTrip(video.trip.id)}
              onDelete={() => setVideoToDelete(video)}
            />
          </ListCardItem>
        )}
      />
      {videoToDelete && (
        <DeleteVideoSheet
          video={videoToDelete}
          onClose={() => setVideoToDelete(null)}
        />
      )}
    </Screen>
  );
}
