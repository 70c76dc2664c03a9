import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import type { ScreenProps } from '../../../../navigation/types';
import {
  EmptyState,
  ListCardItem,
  QueryContent,
  Screen,
  SectionLabel,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { formatCount } from '../../../../shared/utils/count-format.util';
import { formatDayHeading } from '../../../../shared/utils/date-format.util';
import { TripFilters } from '../../components/trip-filters.component';
import { TripRow } from '../../components/trip-row.component';
import { useExportTripsAction } from '../../hooks/use-export-trips-action.hook';
import type { HistoryTrip } from '../../interfaces/history.interface';
import { styles } from './history.style';
import { useHistoryViewModel } from './history.view-model';

function describeCounts(totalCount: number, matchCount = totalCount): string {
  const total = formatCount(totalCount, 'trip');
  return matchCount === totalCount ? total : `${matchCount} of ${total}`;
}

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactElement {
  const {
    filter,
    tripsQuery,
    matchCount,
    totalCount,
    updateFilter,
    clearFilter,
    loadNextPage,
  } = useHistoryViewModel(route.params);
  const exportAction = useExportTripsAction(filter);
  const today = useToday();
  const trips = tripsQuery.data ?? [];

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
          <TripRow trip={trip} />
        </ListCardItem>
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    return totalCount ? (
      <EmptyState
        icon="search-outline"
        title="No trips match"
        message="Search looks in place names and notes. Try another word, or clear the filters."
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
      subtitle={totalCount ? describeCounts(totalCount, matchCount) : undefined}
      actions={trips.length > 0 ? [exportAction] : []}
      isScrollable={false}
    >
      <FlatList
        data={trips}
        renderItem={renderTrip}
        onEndReached={loadNextPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          totalCount ? (
            <TripFilters filter={filter} onChange={updateFilter} />
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.emptyState}>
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
