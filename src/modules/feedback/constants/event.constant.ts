import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import type { EventType } from '../../scoring';

interface EventPresentation {
  label: string;
  icon: IconName;
  tone: Tone;
  /** One occurrence, for counts: "3 hard brakes". */
  noun: string;
  adviceTitle: string;
  advice: string;
}

export const EVENT_PRESENTATION: Record<EventType, EventPresentation> = {
  harsh_brake: {
    label: 'Hard braking',
    icon: 'alert-circle',
    tone: 'danger',
    noun: 'hard brake',
    adviceTitle: 'Leave a bigger gap',
    advice: 'A three-second gap gives you time to slow gently.',
  },
  harsh_accel: {
    label: 'Fast acceleration',
    icon: 'flash',
    tone: 'warning',
    noun: 'fast acceleration',
    adviceTitle: 'Build speed gradually',
    advice: 'Easing onto the pedal leaves more time to react.',
  },
  speeding: {
    label: 'Speeding',
    icon: 'speedometer',
    tone: 'speeding',
    noun: 'speeding spell',
    adviceTitle: 'Ease off on fast roads',
    advice: 'A little less speed cuts your stopping distance a lot.',
  },
  phone_motion: {
    label: 'Phone handling',
    icon: 'phone-portrait',
    tone: 'phoneMotion',
    noun: 'phone pickup',
    adviceTitle: 'Leave the phone in its mount',
    advice: 'Set up directions and music before you move off.',
  },
};
