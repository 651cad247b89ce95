// Two very large choices, a confirmation, then what became of the report.

import {
  isAhead,
  MINUTE,
  spanStateSchema,
  type Bridge,
  type SpanState,
} from '@spanlight/shared';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReporting } from '../../hooks/useReporting';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Banner from '../kit/Banner';
import ConfirmSheet from '../kit/ConfirmSheet';
import Copy from '../kit/Copy';
import FinePrint from '../kit/FinePrint';
import { MapPin, Timer, TriangleAlert } from '../kit/icons';
import Tap from '../kit/Tap';
import MovingSpan from '../status/MovingSpan';
import ReportOutcome from './ReportOutcome';

const TONES = { up: 'stopped', down: 'flowing' } as const;

interface ReportFormProps {
  bridge: Bridge;
  answer: SpanState | undefined;
}

export default function ReportForm({
  bridge,
  answer,
}: ReportFormProps): ReactElement {
  const { t, phoneTime } = useWording();
  const { tint } = usePalette();
  const {
    proximity,
    busy,
    sent,
    mayReportAt,
    checkProximity,
    openSettings,
    report,
  } = useReporting(bridge);
  const [chosen, setChosen] = useState<SpanState | null>(null);
  const waitUntil = useStored(({ phone }) =>
    isAhead(mayReportAt, phone.now) ? mayReportAt : null
  );

  const sendAnswer = useEffectEvent(report);
  useEffect(() => {
    if (answer) sendAnswer(answer);
  }, [answer]);

  function confirm(state: SpanState): void {
    setChosen(null);
    report(state);
  }

  if (sent) return <ReportOutcome sent={sent} />;
  return (
    <>
      {proximity === null && (
        <Banner icon={MapPin} tone="unknown" text={t('report.locating')} />
      )}
      {proximity === 'near' && (
        <Banner icon={MapPin} tone="accent" text={t('report.proximity.near')} />
      )}
      {proximity !== null && proximity !== 'near' && (
        <Banner
          icon={MapPin}
          text={t(`report.proximity.${proximity}`)}
          action={
            proximity === 'off'
              ? {
                  label: t('common.openSettings'),
                  onPress: openSettings,
                }
              : { label: t('common.retry'), onPress: checkProximity }
          }
        />
      )}
      {waitUntil !== null && (
        <Banner
          icon={Timer}
          text={t('report.limit', {
            time: phoneTime(Math.ceil(Date.parse(waitUntil) / MINUTE) * MINUTE),
          })}
        />
      )}
      {spanStateSchema.options.map(state => (
        <Tap
          key={state}
          disabled={proximity !== 'near' || busy}
          onPress={() => setChosen(state)}
          style={[styles.choice, { backgroundColor: tint[TONES[state]] }]}
        >
          <MovingSpan state={state} tone={TONES[state]} scale={2} />
          <Copy type="display" ink={TONES[state]} centred>
            {t(`report.${state}`)}
          </Copy>
        </Tap>
      ))}
      <FinePrint icon={TriangleAlert} text={t('report.notWhileDriving')} />
      {chosen && (
        <ConfirmSheet
          title={t(`report.confirm.${chosen}`, { name: bridge.name })}
          text={t('report.confirmText')}
          confirm={{ label: t('report.send'), onPress: () => confirm(chosen) }}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS.sheet,
    padding: SPACE.l,
  },
});
