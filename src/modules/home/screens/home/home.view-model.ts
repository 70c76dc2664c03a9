import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { trips } from '../../../../core/database/schema';
import { useDatabaseQuery } from '../../../../core/database/use-database-query.hook';
import { useClockSelector } from '../../../../shared/hooks/use-clock-selector.hook';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { formatDate } from '../../../../shared/utils/date-format.util';
import { useFeedbackServices } from '../../../feedback/feedback.context';
import { useViewerLinks } from '../../../live/hooks/use-viewer-links.hook';
import type { SharedLink } from '../../../live/repositories/viewer-link.repository';
import { useVehicles } from '../../../vehicles/hooks/use-vehicles.hook';
import {
  type HomeSummary,
  loadHomeSummary,
} from '../../services/home-summary.service';
import { getGreeting } from '../../utils/greeting.util';

interface HomeViewModel {
  greeting: string;
  dateLabel: string;
  /** The account has never had a vehicle, and so has no trips either. */
  isNewAccount: boolean;
  /** The drivers who share with a new account. Empty for any other, whose Home is about its own driving. */
  sharedLinks: SharedLink[];
  isLinkStatusKnown: boolean;
  summaryQuery: UseQueryResult<HomeSummary>;
  openVehicles(): void;
  openVehicleForm(): void;
  openScore(): void;
  openLive(): void;
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useNavigation();
  const feedback = useFeedbackServices();
  const today = useToday();
  const summaryQuery = useDatabaseQuery<HomeSummary>({
    queryKey: ['home', 'summary', today],
    tables: [trips],
    queryFn: () => loadHomeSummary(feedback, today),
    placeholderData: keepPreviousData,
  });

  const isNewAccount = useVehicles().data?.length === 0;
  const linksQuery = useViewerLinks(useIsFocused() && isNewAccount);

  return {
    greeting: useClockSelector(getGreeting),
    dateLabel: formatDate(today, 'EEEE, d MMMM'),
    isNewAccount,
    sharedLinks: isNewAccount ? (linksQuery.data?.shared ?? []) : [],
    isLinkStatusKnown: !linksQuery.isError,
    summaryQuery,
    openVehicles: () => navigation.navigate('Vehicles'),
    openVehicleForm: () => navigation.navigate('VehicleEdit'),
    openScore: () => navigation.navigate('Score'),
    openLive: () => navigation.navigate('Tabs', { screen: 'Live' }),
  };
}
