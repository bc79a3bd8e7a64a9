/** An attendance percentage, or a dash where there is nothing to count. */
export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}
