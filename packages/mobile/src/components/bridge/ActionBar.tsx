// Star, Alerts and Report, in thumb's reach. Each leads to Sign-in if it must.

import type { Bridge } from '@spanlight/shared';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { setStar } from '../../services/favorites';
import { useSend } from '../../store';
import { SIZE } from '../../theme/metrics';
import Copy from '../kit/Copy';
import Glyph from '../kit/Glyph';
import type IconButton from '../kit/IconButton';
import { Bell, Megaphone, Star } from '../kit/icons';
import Row from '../kit/Row';
import Tap from '../kit/Tap';
import Starring from '../status/Starring';

function Action({
  label,
  onPress,
  ...glyph
}: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.action}>
      <Glyph {...glyph} />
      <Copy type="label" ink="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </Copy>
    </Tap>
  );
}

export default function ActionBar({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const send = useSend();
  const withAccount = useWithAccount();
  const { attempt } = useAttempt();
  const { id } = bridge;

  // Alert windows belong to starred bridges.
  async function openAlerts(): Promise<void> {
    await send(setStar(id, true));
    routes.navigate('Alerts', { id });
  }

  return (
    <Row>
      <Starring bridge={bridge}>
        {(starred, toggle) => (
          <Action
            icon={Star}
            filled={starred}
            label={t(starred ? 'star.on' : 'star.off')}
            onPress={toggle}
          />
        )}
      </Starring>
      <Action
        icon={Bell}
        label={t('bridge.alerts')}
        onPress={() => withAccount(() => attempt(openAlerts))}
      />
      <Action
        icon={Megaphone}
        label={t('report.title')}
        onPress={() => withAccount(() => routes.navigate('Report', { id }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minHeight: SIZE.button, alignItems: 'center', gap: 2 },
});
