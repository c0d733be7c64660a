import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { colors, radius } from '../../theme';
import { Expandable } from './Expandable';
import { Picture, usePictureShape } from './Picture';
import { Spinner } from './Spinner';
import type { ViewerProps } from './viewer';

const USUAL_SHAPE = 4 / 3;
const TALLEST_SHAPE = 3 / 4;
const WIDEST_SHAPE = 3;

/** The frame takes the image's shape, within reason. A longer image is fitted inside, never cut. */
export function ImagePreview({ uri, name, onError, onExpand }: ViewerProps) {
  const { shape, onLoad } = usePictureShape();
  const aspectRatio = clamp(shape ?? USUAL_SHAPE, TALLEST_SHAPE, WIDEST_SHAPE);

  return (
    <Expandable name={name} onExpand={onExpand}>
      <View style={[styles.frame, { aspectRatio }]}>
        <Picture uri={uri} name={name} style={styles.picture} onLoad={onLoad} onError={onError} />
        {shape === null && <Spinner />}
      </View>
    </Expandable>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.line,
  },
  picture: { flex: 1 },
});
