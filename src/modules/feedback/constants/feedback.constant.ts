export const MIN_STREAK_SCORE = 80;
export const CURRENT_SCORE_DAY_COUNT = 30;
