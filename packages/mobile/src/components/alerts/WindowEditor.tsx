// One alert window. It reads as a sentence, and opens to its days, times and
// switches, with each error beside its field.

import {
  capitalised,
  hoursInWords,
  type Bridge,
  type WindowDraft,
} from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { problemsOf } from '../../helpers/windowDrafts';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useStored } from '../../store';
import { isPro } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Button from '../kit/Button';
import Copy from '../kit/Copy';
import Glyph from '../kit/Glyph';
import { ChevronDown, ChevronUp, Lock, Trash } from '../kit/icons';
import ListRow from '../kit/ListRow';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import SwitchRow from '../kit/SwitchRow';
import Tap from '../kit/Tap';
import DayChips from './DayChips';
import TimeField from './TimeField';

interface WindowEditorProps {
  bridge: Bridge;
  draft: WindowDraft;
  open: boolean;
  showsErrors: boolean;
  onToggle(): void;
  onChange(change: Partial<WindowDraft>): void;
  onRemove(): void;
}

export default function WindowEditor({
  bridge,
  draft,
  open,
  showsErrors,
  onToggle,
  onChange,
  onRemove,
}: WindowEditorProps): ReactElement {
  const { t, language } = useWording();
  const routes = useRoutes();
  const pro = useStored(isPro);
  const problems = showsErrors ? problemsOf(draft) : {};
  const headsUp = {
    label: t('pro.features.headsUp.title'),
    detail: bridge.hasVesselCoverage ? undefined : t('pro.noRadarHere'),
  };

  function error(field: 'days' | 'end'): ReactElement | undefined {
    const problem = problems[field];
    return (
      problem && (
        <Copy role="alert" type="label" ink="stopped">
          {t(`alerts.errors.${problem}`)}
        </Copy>
      )
    );
  }

  return (
    <View
      testID="window"
      style={[styles.window, { borderColor: usePalette().rule }]}
    >
      <Tap aria-expanded={open} onPress={onToggle}>
        <Row spread>
          <Copy>
            {draft.days.length > 0
              ? capitalised(hoursInWords(draft, language))
              : t('alerts.noDays')}
          </Copy>
          <Glyph
            icon={open ? ChevronUp : ChevronDown}
            ink="secondary"
            size={18}
          />
        </Row>
      </Tap>
      {open && (
        <DayChips days={draft.days} onChange={days => onChange({ days })} />
      )}
      {error('days')}
      {open && (
        <Row wrap>
          <TimeField
            label={t('alerts.start')}
            value={draft.start}
            onChange={start => onChange({ start })}
          />
          {/* A picker has one midnight. As an end, it closes the day. */}
          <TimeField
            label={t('alerts.end')}
            isWrong={!!problems.end}
            value={draft.end.replace('24:00', '00:00')}
            onChange={end => onChange({ end: end.replace('00:00', '24:00') })}
          />
        </Row>
      )}
      {error('end')}
      {open && (
        <View>
          <SwitchRow
            label={t('alerts.whenUp')}
            on={draft.notifyUp}
            onTurn={notifyUp => onChange({ notifyUp })}
          />
          <SwitchRow
            label={t('alerts.whenDown')}
            on={draft.notifyDown}
            onTurn={notifyDown => onChange({ notifyDown })}
          />
          {pro ? (
            <SwitchRow
              {...headsUp}
              on={draft.vesselHeadsUp}
              onTurn={vesselHeadsUp => onChange({ vesselHeadsUp })}
            />
          ) : (
            <ListRow
              {...headsUp}
              aside={<Pill icon={Lock} tone="accent" label="Pro" />}
              onPress={() => routes.navigate('Paywall', { id: bridge.id })}
            />
          )}
          <Button
            weight="plainDanger"
            icon={Trash}
            label={t('alerts.remove')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    gap: SPACE.s,
    borderTopWidth: 1,
    paddingTop: SPACE.xs,
    marginBottom: -SPACE.s,
  },
});
