// Hands a screen the bridge that its route names. A link can name one before
// the list has loaded, or one that does not exist.

import type { Bridge } from '@spanlight/shared';
import type { ComponentType, ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { bridgeIn } from '../../store/selectors';
import NoBridges from '../home/NoBridges';
import { MapPin } from '../kit/icons';
import Notice from '../kit/Notice';
import Page from './Page';

export default function withBridge<
  Props extends { route: { params: { id: string } } },
>(Screen: ComponentType<Props & { bridge: Bridge }>): ComponentType<Props> {
  return function WithBridge(props): ReactElement {
    const { t } = useWording();
    const bridge = useStored(state => bridgeIn(state, props.route.params.id));
    const isListed = useStored(state => state.bridges.list.length > 0);
    if (bridge) return <Screen key={bridge.id} {...props} bridge={bridge} />;

    return (
      <Page title="Spanlight">
        {isListed ? (
          <Notice
            icon={MapPin}
            title={t('bridge.missing')}
            text={t('bridge.missingText')}
          />
        ) : (
          <NoBridges />
        )}
      </Page>
    );
  };
}
