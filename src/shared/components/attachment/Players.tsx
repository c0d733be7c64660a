/** The players' libraries load when one is first shown, not at start-up. */
import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { previewStyles } from './preview.styles';
import type { AudioProps } from './useAudioClip';
import type { VideoProps } from './VideoSurface';

const AudioControls = lazy(() => import('./AudioControls'));
const VideoSurface = lazy(() => import('./VideoSurface'));

export function AudioPlayer(props: AudioProps) {
  return (
    <Suspense fallback={<View style={previewStyles.audio} />}>
      <AudioControls key={props.uri} {...props} />
    </Suspense>
  );
}

export function VideoPlayer(props: VideoProps) {
  return (
    <Suspense fallback={<View style={previewStyles.video} />}>
      <VideoSurface key={props.uri} {...props} />
    </Suspense>
  );
}
