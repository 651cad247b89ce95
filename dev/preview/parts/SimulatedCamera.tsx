// A drawn view that follows the simulated bridge, and fails when told to.

import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { StreamProps } from '../../../packages/mobile/src/platform/views';
import { useCell } from '../state/cell';
import { world } from '../state/world';

export default function SimulatedCamera({
  url,
  onPlaying,
  onFailed,
}: StreamProps): ReactElement {
  const { camerasWork, bridges } = useCell(world);
  const degrees =
    bridges.find(({ cameraUrl }) => cameraUrl === url)?.state === 'up' ? 62 : 0;
  const report = useEffectEvent(camerasWork ? onPlaying : onFailed);
  useEffect(() => report(), [camerasWork]);

  return (
    <svg
      className="camera"
      role="img"
      aria-label="Simulated camera"
      viewBox="0 0 320 180"
    >
      <rect width="320" height="180" fill="#cfe2f0" />
      <path d="M0 96q50-26 110-8t210-12v60H0z" fill="#a9c2b2" />
      <rect y="128" width="320" height="52" fill="#5b8bab" />
      <path
        d="M0 104h104v44H80v-34H0zM320 104H216v44h24v-34h80z"
        fill="#7d858c"
      />
      <path
        d="M80 104V76l10-9 10 9v28zM220 104V76l10-9 10 9v28z"
        fill="#d9d3c5"
      />
      <path
        d="M102 104h58v5l-58 9z"
        fill="#2f6296"
        style={{ transformOrigin: '102px 108px', rotate: `${-degrees}deg` }}
      />
      <path
        d="M218 104h-58v5l58 9z"
        fill="#2f6296"
        style={{ transformOrigin: '218px 108px', rotate: `${degrees}deg` }}
      />
      <text x="10" y="19" fontSize="11" fill="#1c1c1e">
        SIMULATED VIEW
      </text>
    </svg>
  );
}
