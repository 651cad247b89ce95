// Moderation: the queue of flags, and the log of what was done about them.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionLog from '../../components/admin/ActionLog';
import FlagQueue from '../../components/admin/FlagQueue';
import Copy from '../../components/kit/Copy';
import Frame from '../../components/kit/Frame';
import IconButton from '../../components/kit/IconButton';
import { LogOut } from '../../components/kit/icons';
import Row from '../../components/kit/Row';
import Scroller from '../../components/kit/Scroller';
import Segments from '../../components/kit/Segments';
import { useAttempt } from '../../hooks/useAttempt';
import { endShift } from '../../services/moderation';
import { useAdminSend } from '../../store/admin';

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const send = useAdminSend();
  const { attempt } = useAttempt();
  const [tab, setTab] = useState<'flags' | 'log'>('flags');

  return (
    <Frame>
      <Scroller>
        <Row spread>
          <Copy type="display" role="heading">
            {t('title')}
          </Copy>
          <IconButton
            icon={LogOut}
            label={t('signOut')}
            onPress={() => attempt(() => send(endShift()))}
          />
        </Row>
        <Segments
          label={t('title')}
          options={['flags', 'log']}
          labelOf={option => t(option)}
          chosen={tab}
          onChoose={setTab}
        />
        {tab === 'flags' ? <FlagQueue /> : <ActionLog />}
      </Scroller>
    </Frame>
  );
}
