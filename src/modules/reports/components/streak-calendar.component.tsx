import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  CardNotes,
  ListCard,
  type Stat,
  StatRow,
} from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/theme';
import {
  formatDate,
  formatDateRange,
} from '../../../shared/utils/date-format.util';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import { MIN_STREAK_SCORE } from '../../feedback/constants/feedback.constant';
import type { Streak } from '../../feedback/interfaces/feedback.interface';
import type { PeriodSelection } from '../hooks/use-period-selection.hook';
import type { StreakHistory } from '../interfaces/report.interface';
import {
  buildCalendarWeeks,
  type CalendarDay,
  type DayStatus,
} from '../utils/streak-calendar.util';
import { PeriodStepper } from './period-stepper.component';
import { StreakDayMarker } from './streak-day-marker.component';

const STATUS_LABELS: Record<DayStatus, string> = {
  currentStreak: 'Current',
  bestStreak: 'Best',
  passed: `${MIN_STREAK_SCORE} or more`,
  failed: `Under ${MIN_STREAK_SCORE}`,
  noTrips: 'No trips',
};
const LEGEND_STATUSES: DayStatus[] = [
  'currentStreak',
  'bestStreak',
  'passed',
  'failed',
];
const STREAK_RULE = `A streak counts days in a row on which every trip scored ${MIN_STREAK_SCORE} or more. A day off the road ends it, but never lowers your score.`;

function createStreakStat(label: string, streak: Streak | null): Stat {
  const dayCount = streak?.dayCount ?? 0;
  return {
    label,
    value: String(dayCount),
    unit: dayCount === 1 ? 'day' : 'days',
  };
}

function DayCell({
  date,
  status,
  isToday,
}: CalendarDay & { isToday: boolean }): ReactElement {
  const styles = useStyles();
  if (status === null) {
    return <View style={styles.cell} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : formatDate(date, 'EEEE d MMMM')}: ${STATUS_LABELS[status]}`}
      style={styles.cell}
    >
      <StreakDayMarker
        status={status}
        size={30}
        label={formatDate(date, 'd')}
      />
      {isToday && <View style={styles.todayDot} />}
    </View>
  );
}

interface StreakCalendarProps {
  history: StreakHistory;
  monthSelection: PeriodSelection;
  today: LocalDate;
}

export function StreakCalendar({
  history,
  monthSelection,
  today,
}: StreakCalendarProps): ReactElement {
  const styles = useStyles();
  const { current, best } = history;
  const weeks = buildCalendarWeeks(monthSelection.period, history);
  const bestNotes = best
    ? [
        `Your best streak: ${formatDateRange(best.fromDate, best.toDate, today)}.`,
      ]
    : [];

  return (
    <ListCard>
      <StatRow
        stats={[
          createStreakStat('Current streak', current),
          createStreakStat('Best streak', best),
        ]}
      />
      <View style={styles.calendar}>
        <PeriodStepper selection={monthSelection} />
        <View style={styles.weeks}>
          <View aria-hidden style={styles.week}>
            {weeks[0].map(({ date }) => (
              <AppText
                key={date}
                variant="sectionLabel"
                align="center"
                style={styles.cell}
              >
                {formatDate(date, 'EEEEE')}
              </AppText>
            ))}
          </View>
          {weeks.map(week => (
            <View key={week[0].date} style={styles.week}>
              {week.map(day => (
                <DayCell key={day.date} {...day} isToday={day.date === today} />
              ))}
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          {LEGEND_STATUSES.map(status => (
            <View key={status} style={styles.legendItem}>
              <StreakDayMarker status={status} size={13} />
              <AppText variant="caption">{STATUS_LABELS[status]}</AppText>
            </View>
          ))}
        </View>
      </View>
      <CardNotes notes={[...bestNotes, STREAK_RULE]} />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  calendar: { gap: SPACING.card, padding: SPACING.card },
  weeks: { gap: SPACING.small },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  todayDot: {
    position: 'absolute',
    bottom: -6,
    width: 4,
    height: 4,
    backgroundColor: colors.text,
    borderRadius: RADIUS.pill,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    rowGap: 4,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
