// Sending a report: the check on the phone, the call, and what came of it.

import {
  Refusal,
  type Bridge,
  type Report,
  type SpanState,
} from '@spanlight/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useHost } from '../context/host';
import { proximityTo, type Proximity } from '../helpers/proximity';
import type { LocateResult } from '../platform/device';
import { refreshAccount } from '../services/account';
import { submitReport } from '../services/reports';
import { useSend } from '../store';
import { useAttempt } from './useAttempt';
import { useInFront } from './useInFront';

interface Reporting {
  /** Null while the phone is finding out. */
  proximity: Proximity | null;
  busy: boolean;
  sent: Report | null;
  /** Set after the five-minute limit refused a report. */
  mayReportAt: string | null;
  checkProximity(): Promise<Proximity>;
  openSettings(): void;
  report(state: SpanState): void;
}

export function useReporting({ id, lat, lng }: Bridge): Reporting {
  const { locator } = useHost();
  const send = useSend();
  const inFront = useInFront();
  const { attempt, busy } = useAttempt();
  const [proximity, setProximity] = useState<Proximity | null>(null);
  const [sent, setSent] = useState<Report | null>(null);
  const [mayReportAt, setMayReportAt] = useState<string | null>(null);

  const locating = useRef<Promise<LocateResult> | null>(null);
  // Not on every return: Android's own permission dialog counts as leaving.
  const checksOnReturn = useRef(true);

  const checkProximity = useCallback(async () => {
    // One request at a time, since Android cancels a second permission prompt.
    locating.current ??= locator.locate('precise');
    const found = proximityTo({ lat, lng }, await locating.current);
    locating.current = null;
    setProximity(found);
    return found;
  }, [lat, lng, locator]);

  useEffect(() => {
    if (!inFront || !checksOnReturn.current) return;
    checksOnReturn.current = false;
    void checkProximity();
  }, [inFront, checkProximity]);

  async function report(state: SpanState): Promise<void> {
    // Again, because the car may have moved on since the screen opened.
    if ((await checkProximity()) !== 'near') return;
    try {
      setSent(await send(submitReport(id, state)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'report_limit') setMayReportAt(error.retryAt ?? null);
      else if (error.code === 'suspended') await send(refreshAccount());
      else throw error;
    }
  }

  return {
    proximity,
    busy,
    sent,
    mayReportAt,
    checkProximity,
    openSettings() {
      checksOnReturn.current = true;
      locator.openSettings();
    },
    report: state => attempt(() => report(state)),
  };
}
