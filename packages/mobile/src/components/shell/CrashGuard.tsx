// Catches a screen that throws, and shows a way back.

import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWording } from '../../hooks/useWording';
import Button from '../kit/Button';
import Frame from '../kit/Frame';
import { TriangleAlert } from '../kit/icons';
import Notice from '../kit/Notice';
import Scroller from '../kit/Scroller';

function Crashed({ onLeave }: { onLeave(): void }): ReactElement {
  const { t } = useWording();
  return (
    <Frame>
      <Scroller>
        <Notice
          icon={TriangleAlert}
          tone="caution"
          title={t('crash.title')}
          text={t('crash.text')}
        >
          <Button label={t('crash.leave')} onPress={onLeave} />
        </Notice>
      </Scroller>
    </Frame>
  );
}

/** Leaving builds the screens anew, which starts them at the first one. */
export default class CrashGuard extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onLeave={() => this.setState({ crashed: false })} />;
  }
}
