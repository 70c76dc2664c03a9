import type { Tone } from './colors.constant';

const MIN_SUCCESS_SCORE = 80;
const MIN_WARNING_SCORE = 60;

export function getScoreTone(score: number | null): Tone {
  if (score === null) {
    return 'neutral';
  }
  if (score >= MIN_SUCCESS_SCORE) {
    return 'success';
  }
  return score >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}
