import { Image, type ImageLoadEventData, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { colors } from '../../theme';
import type { ViewerProps } from './viewer';

type Props = Pick<ViewerProps, 'uri' | 'name' | 'onError'> &
  Pick<ImageProps, 'style' | 'allowDownscaling' | 'onLoad'>;

/** A whole image, on white so that a transparent one stays readable. It leaves no copy on disk. */
export function Picture({ uri, name, style, ...image }: Props) {
  return (
    <Image
      accessible
      accessibilityLabel={name}
      source={{ uri }}
      cachePolicy="memory"
      contentFit="contain"
      style={[{ backgroundColor: colors.white }, style]}
      {...image}
    />
  );
}

/** A picture's width over its height. Null until it has loaded. */
export function usePictureShape() {
  const [shape, setShape] = useState<number | null>(null);
  // A resize loads it again, rounded another way. Following that could resize it for ever.
  const onLoad = ({ source }: ImageLoadEventData) =>
    setShape((first) => first ?? source.width / source.height);
  return { shape, onLoad };
}
