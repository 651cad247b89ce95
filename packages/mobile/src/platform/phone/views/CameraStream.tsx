// A bridge's live camera, in the platform's own player.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { StreamProps } from '../../views';

export default function CameraStream({
  url,
  onPlaying,
  onStalled,
  onFailed,
}: StreamProps): ReactElement {
  return (
    <Video
      source={{ uri: url }}
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      muted
      // The driver's music or directions keep playing.
      mixWithOthers="mix"
      disableFocus
      onReadyForDisplay={onPlaying}
      onBuffer={({ isBuffering }) => (isBuffering ? onStalled() : onPlaying())}
      onEnd={onFailed}
      onError={onFailed}
    />
  );
}
