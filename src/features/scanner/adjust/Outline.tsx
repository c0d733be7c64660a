import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../shared/theme';
import { WHOLE_PHOTO, type Corners, type Point, type Size } from '../detection/corners';

function pathThrough(corners: Corners, { width, height }: Size): string {
  const points = corners.map(({ x, y }) => `${x * width} ${y * height}`);
  return `M${points.join('L')}Z`;
}

interface Props {
  corners: Corners;
  /** The size of the photo under it. */
  size: Size;
  /** The part of the photo that its parent shows. By default, all of it. */
  part?: Point & Size;
}

/** Draws the page's edge, and dims what will be cut away. */
export function Outline({ corners, size, part = { x: 0, y: 0, ...size } }: Props) {
  const edge = pathThrough(corners, size);

  return (
    <Svg
      width={part.width}
      height={part.height}
      viewBox={`${part.x} ${part.y} ${part.width} ${part.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Path d={pathThrough(WHOLE_PHOTO, size) + edge} fillRule="evenodd" fill={colors.scrim} />
      <Path d={edge} fill="none" stroke={colors.actionOnDark} strokeWidth={2.5} />
    </Svg>
  );
}
