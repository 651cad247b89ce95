// A vessel in Radar's list: who, how far, and how soon.

import { cautiousMinutes, type Vessel } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import Copy from '../kit/Copy';
import { Ship } from '../kit/icons';
import ListRow from '../kit/ListRow';

export default function VesselLine({
  vessel,
}: {
  vessel: Vessel;
}): ReactElement {
  const { t, length, distance } = useWording();
  const { name, motion, distanceM, speedKn, etaMin } = vessel;
  const facts = [
    t(`radar.motion.${motion}`),
    distance(distanceM),
    speedKn && `${speedKn.toFixed(1)} kn`,
  ];
  return (
    <ListRow
      icon={Ship}
      label={name || t('radar.unnamed')}
      detail={facts.filter(Boolean).join(' · ')}
      aside={
        etaMin !== null && (
          <Copy type="title" ticking>
            {length(cautiousMinutes(etaMin))}
          </Copy>
        )
      }
    />
  );
}
