/** A run of ayahs by ordinal (1 to 6236), both ends included. */
export type Span = [first: number, last: number];

/** The union, as sorted spans that neither overlap nor touch. */
export function unite(spans: readonly Span[]): Span[] {
  const united: Span[] = [];
  for (const [first, last] of [...spans].sort((left, right) => left[0] - right[0])) {
    const previous = united[united.length - 1];
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else united.push([first, last]);
  }
  return united;
}

export function sizeOf(spans: readonly Span[]): number {
  return spans.reduce((sum, [first, last]) => sum + last - first + 1, 0);
}

export function countWithin(spans: readonly Span[], [from, to]: Span): number {
  let count = 0;
  for (const [first, last] of spans) {
    count += Math.max(0, Math.min(last, to) - Math.max(first, from) + 1);
  }
  return count;
}

/** What a union leaves uncovered inside a span. */
export function gapsWithin(united: readonly Span[], [from, to]: Span): Span[] {
  const gaps: Span[] = [];
  let cursor = from;
  for (const [first, last] of united) {
    if (first > to) break;
    if (first > cursor) gaps.push([cursor, first - 1]);
    cursor = Math.max(cursor, last + 1);
  }
  if (cursor <= to) gaps.push([cursor, to]);
  return gaps;
}
