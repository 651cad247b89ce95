// Settings, in grouped rows.

import { languageSchema } from '@spanlight/shared';
import type { ReactElement } from 'react';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import {
  Bell,
  MapPin,
  ShieldCheck,
  TriangleAlert,
  User,
  Users,
} from '../../components/kit/icons';
import ListRow from '../../components/kit/ListRow';
import RowGroup from '../../components/kit/RowGroup';
import Segments from '../../components/kit/Segments';
import SwitchRow from '../../components/kit/SwitchRow';
import AccountRows from '../../components/settings/AccountRows';
import ProRow from '../../components/settings/ProRow';
import Page from '../../components/shell/Page';
import ViewSwitch from '../../components/status/ViewSwitch';
import { useAttempt } from '../../hooks/useAttempt';
import { useDistanceSort } from '../../hooks/useDistanceSort';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import type { ScreenProps } from '../../navigation/routes';
import { chooseLanguage } from '../../services/account';
import { useSend, useStored } from '../../store';

/** Each in itself, so that anyone can find their own. */
const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export default function PreferencesScreen({
  navigation,
}: ScreenProps<'Preferences'>): ReactElement {
  const { t, language } = useWording();
  const send = useSend();
  const withAccount = useWithAccount();
  const { attempt } = useAttempt();
  const [byDistance, sortByDistance] = useDistanceSort();
  const user = useStored(state => state.account.user);

  return (
    <Page title={t('settings.title')}>
      <RowGroup>
        {!user && (
          <ListRow
            icon={User}
            label={t('signIn.title')}
            detail={t('settings.signInWhy')}
            onPress={withAccount}
          />
        )}
        <ListRow
          icon={Bell}
          label={t('alerts.title')}
          onPress={() => withAccount(() => navigation.navigate('Alerts'))}
        />
        <ProRow />
      </RowGroup>
      <Copy type="label" ink="secondary" role="heading">
        {t('settings.language')}
      </Copy>
      <Segments
        label={t('settings.language')}
        options={languageSchema.options}
        labelOf={option => LANGUAGE_NAMES[option]}
        chosen={language}
        onChoose={option => attempt(() => send(chooseLanguage(option)))}
      />
      <Copy type="label" ink="secondary" role="heading">
        {t('settings.view')}
      </Copy>
      <ViewSwitch />
      <RowGroup title={t('settings.yourData')}>
        <SwitchRow
          icon={MapPin}
          label={t('settings.location')}
          detail={t('settings.locationStays')}
          on={byDistance}
          onTurn={sortByDistance}
        />
        <ListRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Users}
          label={t('community.title')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </RowGroup>
      {user && <AccountRows user={user} />}
      <FinePrint icon={TriangleAlert} text={t('common.warning')} />
      <FinePrint text={t('settings.credit')} />
    </Page>
  );
}
