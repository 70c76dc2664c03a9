interface ScoreHeadlines {
  driver: string;
  trip: string;
}

export function getScoreHeadlines(score: number): ScoreHeadlines {
  if (score >= 90) {
    return { driver: 'Smooth driver', trip: 'A smooth trip' };
  }
  if (score >= 80) {
    return { driver: 'Steady driver', trip: 'A steady trip' };
  }
  return score >= 60
    ? { driver: 'Room to improve', trip: 'An uneven trip' }
    : { driver: 'Take more care', trip: 'A rough trip' };
}
