import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { Picture, usePictureShape } from '../../../shared/components/attachment/Picture';
import { Spinner } from '../../../shared/components/attachment/Spinner';
import type { ViewerProps } from '../../../shared/components/attachment/viewer';
import { styles } from './attachment.styles';

/** A double tap goes straight to this. */
const MAX_ZOOM = 4;

export function ZoomableImage(picture: Pick<ViewerProps, 'uri' | 'name' | 'onError'>) {
  const { width, height } = useWindowDimensions();
  const [stage, setStage] = useState({ width, height });
  const { shape, onLoad } = usePictureShape();
  const size = fitContainer(shape ?? 1, stage);
  // A long screenshot or a panorama must be able to fill the screen.
  const maxScale = Math.max(MAX_ZOOM, stage.width / size.width, stage.height / size.height);

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <ResumableZoom extendGestures maxScale={maxScale}>
        <Picture
          {...picture}
          allowDownscaling={false}
          onLoad={onLoad}
          style={[size, { opacity: shape ? 1 : 0 }]}
        />
      </ResumableZoom>
      {shape === null && <Spinner onDark />}
    </View>
  );
}
