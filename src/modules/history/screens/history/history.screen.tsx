import type { ReactElement } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import type { ScreenProps } from '../../../../navigation/types';
import {
  EmptyState,
  ListCardItem,
  QueryContent,
  Screen,
  ScreenList,
  SectionLabel,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { formatDayHeading } from '../../../../shared/utils/date-format.util';
import { TripFilters } from '../../components/trip-filters.component';
import { TripRow } from '../../components/trip-row.component';
import { useExportTripsAction } from '../../hooks/use-export-trips-action.hook';
import type { HistoryTrip } from '../../interfaces/history.interface';
import { styles } from './history.style';
import { useHistoryViewModel } from './history.view-model';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactElement {
  const {
    filter,
    tripsQuery,
    subtitle,
    totalCount,
    getVehicleName,
    updateFilter,
    clearFilter,
    loadNextPage,
  } = useHistoryViewModel(route.params);
  const exportAction = useExportTripsAction(filter);
  const today = useToday();
  const trips = tripsQuery.data?.trips ?? [];

  function renderTrip({
    item: trip,
    index,
  }: ListRenderItemInfo<HistoryTrip>): ReactElement {
    const isFirstOfDay = trips[index - 1]?.startDate !== trip.startDate;
    const isLastOfDay = trips[index + 1]?.startDate !== trip.startDate;
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel
            title={formatDayHeading(trip.startDate, today)}
            style={styles.dayHeading}
          />
        )}
        <ListCardItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <TripRow trip={trip} vehicleName={getVehicleName(trip)} />
        </ListCardItem>
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    return totalCount ? (
      <EmptyState
        icon="search-outline"
        title="No trips match"
        message={
          filter.searchText
            ? 'Search looks in place names and notes. To name a place, open a trip and tap Start or End.'
            : 'No trip fits these filters.'
        }
        action={{ label: 'Clear filters', onPress: clearFilter }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No trips yet"
        message="Record a drive and it appears here with its route, video and score."
        action={{
          label: 'Go to Home',
          onPress: () => navigation.navigate('Home'),
        }}
      />
    );
  }

  return (
    <Screen
      title="History"
      subtitle={subtitle}
      actions={trips.length > 0 ? [exportAction] : []}
      isScrollable={false}
    >
      <ScreenList
        data={trips}
        renderItem={renderTrip}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          totalCount ? (
            <TripFilters filter={filter} onChange={updateFilter} />
          ) : null
        }
        ListEmptyComponent={
          <View style={totalCount ? styles.emptyState : null}>
            <QueryContent
              query={tripsQuery}
              errorTitle="Couldn't load your trips"
            >
              {renderEmptyState}
            </QueryContent>
          </View>
        }
      />
    </Screen>
  );
}
