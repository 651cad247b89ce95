// Simple or Advanced. It is one choice, wherever it is made.

import { viewModeSchema } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { chooseViewMode } from '../../services/account';
import { useSend, useStored } from '../../store';
import Segments from '../kit/Segments';

export default function ViewSwitch(): ReactElement {
  const { t } = useWording();
  const send = useSend();
  const { attempt } = useAttempt();
  return (
    <Segments
      label={t('settings.view')}
      options={viewModeSchema.options}
      labelOf={mode => t(`common.${mode}`)}
      chosen={useStored(state => state.preferences.viewMode)}
      onChoose={mode => attempt(() => send(chooseViewMode(mode)))}
    />
  );
}
