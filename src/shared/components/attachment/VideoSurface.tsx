import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { device } from '../../device';
import { previewStyles } from './preview.styles';
import { Spinner } from './Spinner';
import { usePauseOnLeaving } from './usePauseOnLeaving';
import { usePlayerValue } from './usePlayerValue';
import type { ViewerProps } from './viewer';

export interface VideoProps extends Pick<ViewerProps, 'uri' | 'onError'> {
  headers?: Record<string, string>;
  playsAtOnce?: boolean;
}

export default function VideoSurface({ uri, headers, playsAtOnce, onError }: VideoProps) {
  const player = useVideoPlayer({ uri, headers });
  const status = usePlayerValue(player, 'statusChange', () => player.status);
  const view = useRef<VideoView>(null);
  const isFullScreen = useRef(false);
  const fail = useEffectEvent(onError);
  usePauseOnLeaving(player);

  useEffect(() => {
    if (playsAtOnce) player.play();
  }, [player, playsAtOnce]);

  useEffect(() => {
    if (status === 'error') fail();
  }, [status]);

  // The system's full screen would outlive this view when its notice goes.
  useLayoutEffect(() => {
    const shown = view.current;
    return () => {
      if (isFullScreen.current) shown?.exitFullscreen().catch(device().reportError);
    };
  }, []);

  return (
    <View style={previewStyles.video}>
      <VideoView
        ref={view}
        player={player}
        nativeControls
        fullscreenOptions={{ enable: true }}
        onFullscreenEnter={() => (isFullScreen.current = true)}
        onFullscreenExit={() => (isFullScreen.current = false)}
        // Android's default surface ignores rounded corners, and lags behind a scroll.
        surfaceType="textureView"
        style={styles.video}
      />
      {status === 'loading' && <Spinner onDark />}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
