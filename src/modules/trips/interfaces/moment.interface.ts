import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import type { LatLng } from '../../../shared/utils/geo.util';

/** An instant of a trip that evidence can be exported for. */
export interface Moment {
  timestampMs: number;
  title: string;
  /** What was measured or how the instant was chosen, in the driver's words. */
  description: string;
}

/** An event or incident, as the map, the chart and the exports show it. */
export interface MarkedMoment extends Moment {
  id: string;
  position: LatLng | null;
  icon: IconName;
  tone: Tone;
}
