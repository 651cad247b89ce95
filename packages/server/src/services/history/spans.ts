// Stretches of time. A span includes its start and excludes its end.

export interface Span {
  from: number;
  to: number;
}

/** Sorts the spans, and joins those that are no more than `gap` apart. */
export function mergeSpans(spans: Span[], gap = 0): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of spans.toSorted((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from - last.to <= gap) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

/** The share of `period` that lies in the spans, which must not overlap. */
export function coveredShare(spans: Span[], period: Span): number {
  let covered = 0;
  for (const { from, to } of spans) {
    const overlap = Math.min(to, period.to) - Math.max(from, period.from);
    covered += Math.max(0, overlap);
  }
  return covered / (period.to - period.from);
}
