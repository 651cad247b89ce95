// A bridge's no-raise windows, their exceptions, and the regulation behind them.

import { dateInWords, restateRule } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/kit/Button';
import Card from '../../components/kit/Card';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import { ExternalLink } from '../../components/kit/icons';
import PeriodList from '../../components/rules/PeriodList';
import WeekStrip from '../../components/rules/WeekStrip';
import Page from '../../components/shell/Page';
import ScheduleLine from '../../components/status/ScheduleLine';
import { foreignZone } from '../../helpers/wording';
import { useWording } from '../../hooks/useWording';
import type { BridgeScreenProps } from '../../navigation/routes';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';

export default function RulesScreen({
  bridge,
}: BridgeScreenProps<'Rules'>): ReactElement {
  const { t, language } = useWording();
  const zone = foreignZone(useStored(thisMinute), bridge.tz);
  const { noRaiseWindows, scheduledOpenings, exceptions, ruleTextDate } =
    bridge;
  const text =
    bridge.ruleTextSource === 'official'
      ? bridge.ruleText
      : restateRule(bridge, language);
  const provenance = ruleTextDate
    ? t('rules.official', {
        date: dateInWords(ruleTextDate, language),
        year: ruleTextDate.slice(0, 4),
      })
    : t('rules.ours');

  return (
    <Page title={t('rules.title')} subtitle={bridge.name}>
      <Copy type="title">
        <ScheduleLine bridge={bridge} />
      </Copy>
      <Card title={t('rules.windows')}>
        {noRaiseWindows.length + scheduledOpenings.length > 0 && (
          <WeekStrip bridge={bridge} />
        )}
        <PeriodList periods={noRaiseWindows} />
        {zone !== null && (
          <Copy type="caption" ink="secondary">
            {t('common.bridgeTime', { zone })}
          </Copy>
        )}
        {noRaiseWindows.length > 0 && <FinePrint text={t('rules.noPromise')} />}
      </Card>
      {scheduledOpenings.length > 0 && (
        <Card title={t('rules.timetable')}>
          <PeriodList periods={scheduledOpenings} />
        </Card>
      )}
      {exceptions.length > 0 && (
        <Card title={t('rules.exceptions')}>
          {exceptions.map(exception => (
            <Copy key={exception.en}>{exception[language]}</Copy>
          ))}
        </Card>
      )}
      <Card title={bridge.ruleCitation}>
        <Copy type="caption" ink="secondary">
          {provenance}
        </Copy>
        {text.split('\n').map((paragraph, index) => (
          <Copy key={index}>{paragraph}</Copy>
        ))}
        <Button
          weight="tinted"
          icon={ExternalLink}
          label={t('rules.link')}
          onPress={() => Linking.openURL(bridge.ruleUrl)}
        />
      </Card>
    </Page>
  );
}
