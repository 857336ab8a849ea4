/** Rounds to a whole number, but returns 0 only for none and 100 only for all. */
export function getPercentage(count: number, totalCount: number): number {
  if (count === 0) return 0;
  if (count === totalCount) return 100;
  return Math.min(Math.max(Math.round((100 * count) / totalCount), 1), 99);
}
