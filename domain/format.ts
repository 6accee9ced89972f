/** Formats `count` with its noun, as in "1 word" and "2 words". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Rounds to a whole percentage, and reserves 100% for a `fraction` of 1. */
export function formatPercent(fraction: number): string {
  const percent = Math.round(fraction * 100);
  return `${fraction < 1 ? Math.min(percent, 99) : percent}%`;
}
