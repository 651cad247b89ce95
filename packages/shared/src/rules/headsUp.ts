// The minutes that a driver is shown for a vessel, on Radar and in a heads-up.

/** The ETA less a fifth, rounded down, so that the bridge rarely beats it. */
export function cautiousMinutes(etaMin: number): number {
  return Math.floor((etaMin * 4) / 5);
}
