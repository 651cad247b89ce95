// Plays a real camera's HLS stream, for `npm run dev -- --live`.

import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { StreamProps } from '../../../packages/mobile/src/platform/views';

export default function LiveStream({
  url,
  onPlaying,
  onStalled,
  onFailed,
}: StreamProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailed);

  useEffect(() => {
    const player = import('hls.js').then(({ default: Hls }) => {
      const hls = new Hls();
      hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && fail());
      hls.loadSource(url);
      if (video.current) hls.attachMedia(video.current);
      return hls;
    });
    return () => void player.then(hls => hls.destroy());
  }, [url]);

  return (
    <video
      ref={video}
      className="camera"
      autoPlay
      muted
      playsInline
      onPlaying={onPlaying}
      onWaiting={onStalled}
      onEnded={onFailed}
    />
  );
}
