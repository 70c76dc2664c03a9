import { formatCount } from '../../../shared/utils/count-format.util';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import type { Tip } from '../../feedback/interfaces/feedback.interface';
import type { Insight } from '../interfaces/report.interface';

function formatHour(hour: number): string {
  return formatClockTime(hour * 3_600_000, 0);
}

function describeTimeOfDay(hour: number): string {
  if (hour < 5 || hour >= 21) {
    return 'at night';
  }
  if (hour < 11) {
    return 'in the morning';
  }
  if (hour < 13) {
    return 'around midday';
  }
  return hour < 17 ? 'in the afternoon' : 'in the evening';
}

/** Words `insight` for the driver, citing its figures. `baseline` names the previous period. */
export function createReportTip(
  insight: Insight,
  baseline: string,
  formatter: UnitFormatter,
): Tip {
  if (insight.kind === 'noEvents') {
    return {
      title: 'Nothing to improve',
      message: `${formatter.formatDistance(insight.distanceM)} over ${formatCount(insight.tripCount, 'trip')} without losing a point.`,
      icon: 'ribbon-outline',
      tone: 'success',
    };
  }

  const { label, noun, adviceTitle, advice } = EVENT_PRESENTATION[insight.type];
  switch (insight.kind) {
    case 'costliestType':
      return {
        title: adviceTitle,
        message: `${formatCount(insight.eventCount, noun)} cost you the most: ${formatter.formatNumber(insight.pointsLost, 1)} points off your average. ${advice}`,
        icon: 'bulb-outline',
        tone: 'primary',
      };
    case 'timeOfDay': {
      const {
        eventCount,
        totalEventCount,
        startHour,
        endHour,
        drivingTimeShare,
      } = insight;
      const subject =
        eventCount === totalEventCount
          ? `All ${formatCount(eventCount, noun)}`
          : `${eventCount} of your ${formatCount(totalEventCount, noun)}`;
      return {
        title: `Take care ${describeTimeOfDay(startHour)}`,
        message: `${subject} came between ${formatHour(startHour)} and ${formatHour(endHour)}, in ${Math.round(drivingTimeShare * 100)}% of your driving time.`,
        icon: 'time-outline',
        tone: 'primary',
      };
    }
    case 'repeatedLocation':
      return {
        title: 'Watch this spot',
        message: `${formatCount(insight.events.length, noun)} happened here, on ${insight.tripCount} different trips. Be ready for it next time.`,
        icon: 'location-outline',
        tone: 'primary',
      };
    case 'rateChange': {
      const isImprovement = insight.ratePer100Km < insight.previousRatePer100Km;
      return {
        title: `${isImprovement ? 'Less' : 'More'} ${label.toLowerCase()}`,
        message: `${isImprovement ? 'Down' : 'Up'} from ${formatter.getRateParts(insight.previousRatePer100Km).value} to ${formatter.formatRate(insight.ratePer100Km)}, compared with ${baseline}.`,
        icon: isImprovement ? 'trending-down' : 'trending-up',
        tone: isImprovement ? 'success' : 'warning',
      };
    }
  }
}
