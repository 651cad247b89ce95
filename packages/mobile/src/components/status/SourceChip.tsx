// Who says so: an official feed, or drivers.

import type { Source } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { ShieldCheck, Users } from '../kit/icons';
import Pill from '../kit/Pill';

export default function SourceChip({
  source,
}: {
  source: Source;
}): ReactElement {
  const { t } = useWording();
  return (
    <Pill
      icon={source === 'official' ? ShieldCheck : Users}
      label={t(`status.${source}`)}
    />
  );
}
