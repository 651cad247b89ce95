// The switch for sorting Home by distance, and what to say when it can't be.

import { useHost } from '../context/host';
import {
  startSortingByDistance,
  stopSortingByDistance,
} from '../services/position';
import { useSend, useStored } from '../store';
import { showToast } from './useAttempt';
import { useWording } from './useWording';

export function useDistanceSort(): [boolean, (on: boolean) => Promise<void>] {
  const { locator } = useHost();
  const { t } = useWording();
  const send = useSend();

  async function turn(on: boolean): Promise<void> {
    if (!on) return send(stopSortingByDistance());
    if (await send(startSortingByDistance())) return;
    showToast(t('home.noLocation'), {
      label: t('common.openSettings'),
      onPress: locator.openSettings,
    });
  }

  return [useStored(state => state.preferences.sortByDistance), turn];
}
