import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../shared/theme';
import type { Corners, Point, Size } from '../detection/corners';
import { Outline } from './Outline';

const ZOOM = 3;
const LENS = { width: 112, height: 112 };

interface Props {
  uri: string;
  corners: Corners;
  /** The size of the photo on the screen. */
  size: Size;
  /** The corner under the finger. Without one the lens is hidden, but keeps its photo loaded. */
  focus: Point | null;
}

/** Shows what the finger covers, on the side of the photo that is away from it. */
export function Magnifier({ uri, corners, size, focus }: Props) {
  const centre = focus ?? corners[0];
  const zoomed = { width: size.width * ZOOM, height: size.height * ZOOM };
  const x = centre.x * zoomed.width - LENS.width / 2;
  const y = centre.y * zoomed.height - LENS.height / 2;
  const side = centre.x < 0.5 ? styles.onRight : styles.onLeft;

  return (
    <View aria-hidden style={[styles.lens, side, { opacity: focus ? 1 : 0 }]}>
      <Image
        source={uri}
        cachePolicy="none"
        style={[zoomed, { transform: [{ translateX: -x }, { translateY: -y }] }]}
      />
      <Outline corners={corners} size={zoomed} part={{ x, y, ...LENS }} />
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS,
    position: 'absolute',
    top: -spacing.gap,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.night,
    pointerEvents: 'none',
  },
  onLeft: { left: -spacing.gap },
  onRight: { right: -spacing.gap },
  rim: { borderRadius: radius.round, borderWidth: 3, borderColor: colors.white },
});
