import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { AppText, Card, IconButton } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/use-today.hook';
import { createThemedStyles, SPACING } from '../../../shared/theme';
import { formatDate } from '../../../shared/utils/date-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { vehicleQueryKeys } from '../constants/query-key.constant';
import { selectMonthPage } from '../utils/monthly-distance.util';
import { useVehicleServices } from '../vehicles.context';

const MAX_BAR_HEIGHT = 84;

function formatMonth(month: string, pattern: string): string {
  return formatDate(`${month}-01`, pattern);
}

/** Renders nothing until the vehicle has a trip. */
export function MonthlyDistanceChart({
  vehicleId,
}: {
  vehicleId: string;
}): ReactElement | null {
  const styles = useStyles();
  const formatter = useUnitFormatter();
  const today = useToday();
  const { statsRepository } = useVehicleServices();
  const [pageIndex, setPageIndex] = useState(0);
  const { data: distances } = useDatabaseQuery({
    queryKey: vehicleQueryKeys.monthlyDistances(vehicleId),
    tables: [trips],
    queryFn: () => statsRepository.listMonthlyDistances(vehicleId),
  });
  if (!distances?.length) {
    return null;
  }

  const page = selectMonthPage(distances, today, pageIndex);
  const maxDistanceM = Math.max(1, ...page.map(({ distanceM }) => distanceM));
  const period = [page[0], page[page.length - 1]]
    .map(({ month }) => formatMonth(month, 'MMM yyyy'))
    .join(' – ');
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title">Distance per month</AppText>
          <AppText variant="caption">{`${period} · ${formatter.distanceUnit}`}</AppText>
        </View>
        <IconButton
          icon="chevron-back"
          iconSize={18}
          label="Earlier months"
          isDisabled={page[0].month <= distances[0].month}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon="chevron-forward"
          iconSize={18}
          label="Later months"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <View style={styles.columns}>
        {page.every(({ distanceM }) => distanceM === 0) && (
          <AppText
            variant="bodySmall"
            align="center"
            style={styles.emptyMessage}
          >
            No trips in these months
          </AppText>
        )}
        {page.map(({ month, distanceM }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(month, 'MMMM yyyy')}: ${formatter.formatDistance(distanceM)}`}
            style={styles.column}
          >
            {distanceM > 0 && (
              <AppText
                variant="label"
                color="text"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatter.formatNumber(
                  formatter.convertFromKm(distanceM / 1_000),
                )}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                distanceM === 0 && styles.emptyBar,
                { height: (distanceM / maxDistanceM) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText variant="caption" numberOfLines={1}>
              {formatMonth(month, 'MMM')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.gap,
  },
  titles: { flex: 1 },
  columns: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT + 44 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: {
    width: '56%',
    minHeight: 4,
    backgroundColor: colors.primary,
    borderRadius: 6,
  },
  emptyMessage: {
    position: 'absolute',
    top: MAX_BAR_HEIGHT / 2,
    width: '100%',
  },
  emptyBar: { backgroundColor: colors.border },
}));
