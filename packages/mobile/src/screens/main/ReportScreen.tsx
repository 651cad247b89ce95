// Reporting a bridge's state, for those who may.

import { isAhead } from '@spanlight/shared';
import { useEffect, type ReactElement } from 'react';
import SignedOutNotice from '../../components/auth/SignedOutNotice';
import { Ban } from '../../components/kit/icons';
import Notice from '../../components/kit/Notice';
import Consent from '../../components/report/Consent';
import PastReports from '../../components/report/PastReports';
import ReportForm from '../../components/report/ReportForm';
import Page from '../../components/shell/Page';
import { phoneDate } from '../../helpers/wording';
import { useWording } from '../../hooks/useWording';
import type { BridgeScreenProps } from '../../navigation/routes';
import { refreshAccount } from '../../services/account';
import { useSend, useStored } from '../../store';
import { thisMinute } from '../../store/selectors';

export default function ReportScreen({
  bridge,
  route,
}: BridgeScreenProps<'Report'>): ReactElement {
  const { t, date, phoneTime } = useWording();
  const send = useSend();
  const now = useStored(thisMinute);
  const user = useStored(state => state.account.user);
  const saidUnderAge = useStored(
    state => state.preferences.ageConfirmed === false
  );
  const until = user?.suspendedUntil ?? null;

  useEffect(() => {
    // A moderator may have lifted it. If we can't ask, it stands.
    if (until) send(refreshAccount()).catch(() => {});
  }, [until, send]);

  function content(): ReactElement {
    if (!user) return <SignedOutNotice />;
    if (user.underAge || (saidUnderAge && !user.ageConfirmed)) {
      return (
        <Notice
          icon={Ban}
          title={t('problems.under_age')}
          text={t('report.restWorks')}
        />
      );
    }
    if (until && isAhead(until, now)) {
      const why = t(
        `report.suspendedBy.${user.suspensionReason ?? 'moderator'}`
      );
      const end = t('report.suspendedUntil', {
        date: date(phoneDate(until)),
        time: phoneTime(until),
      });
      return (
        <Notice
          icon={Ban}
          tone="caution"
          title={t('problems.suspended')}
          text={`${why} ${end}`}
        />
      );
    }
    if (!user.ageConfirmed || !user.rulesAcceptedAt)
      return <Consent user={user} />;
    return <ReportForm bridge={bridge} answer={route.params.answer} />;
  }

  return (
    <Page title={t('report.title')} subtitle={bridge.name}>
      {content()}
      {user && <PastReports bridge={bridge} />}
    </Page>
  );
}
