// Order statistics of a small sample.

/** The value below which that share of the sample lies. Null if it is empty. */
export function quantile(values: number[], share: number): number | null {
  const sorted = Float64Array.from(values).sort();
  const position = share * (sorted.length - 1);
  const below = sorted[Math.floor(position)];
  const above = sorted[Math.ceil(position)];
  if (below === undefined || above === undefined) return null;
  return below + (above - below) * (position % 1);
}

export function median(values: number[]): number | null {
  return quantile(values, 0.5);
}
