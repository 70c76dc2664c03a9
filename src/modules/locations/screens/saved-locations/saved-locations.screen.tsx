import type { ReactElement } from 'react';

import {
  AppText,
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
} from '../../../../shared/components';
import { LocationSheet } from '../../components/location-sheet.component';
import { useSavedLocationsViewModel } from './saved-locations.view-model';

export function SavedLocationsScreen(): ReactElement {
  const {
    locationsQuery,
    editedLocation,
    describeLocation,
    setEditedLocation,
  } = useSavedLocationsViewModel();

  return (
    <Screen title="Saved places" hasBackButton>
      <QueryContent
        query={locationsQuery}
        errorTitle="Couldn't load your places"
      >
        {locations =>
          locations.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title="No saved places yet"
              message="Open a trip and tap Start or End to name it. Every trip there takes that name, so you can search for it."
            />
          ) : (
            <>
              <ListCard>
                {locations.map(location => (
                  <ListRow
                    key={location.id}
                    icon="location-outline"
                    title={location.name}
                    subtitle={describeLocation(location)}
                    hasChevron
                    onPress={() => setEditedLocation(location)}
                  />
                ))}
              </ListCard>
              <AppText variant="caption" align="center">
                To add a place, open a trip and tap Start or End.
              </AppText>
            </>
          )
        }
      </QueryContent>
      {editedLocation && (
        <LocationSheet
          location={editedLocation}
          onClose={() => setEditedLocation(null)}
        />
      )}
    </Screen>
  );
}
