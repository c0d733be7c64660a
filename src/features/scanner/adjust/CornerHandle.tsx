import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, sizes } from '../../../shared/theme';
import { WHOLE_PHOTO, type Point, type Size } from '../detection/corners';
import type { CornerIndex } from './moveCorner';

const NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** How far one screen reader action moves a corner, as a share of the photo. */
const NUDGE = 0.02;

/** A screen reader's moves. Swiping up or down on a slider is `increment` or `decrement`. */
function nudgesFor(index: CornerIndex) {
  const outwards = { x: WHOLE_PHOTO[index].x ? 1 : -1, y: WHOLE_PHOTO[index].y ? 1 : -1 };
  return [
    { name: 'up', x: 0, y: -1 },
    { name: 'down', x: 0, y: 1 },
    { name: 'left', x: -1, y: 0 },
    { name: 'right', x: 1, y: 0 },
    { name: 'increment', x: outwards.x, y: outwards.y },
    { name: 'decrement', x: -outwards.x, y: -outwards.y },
  ] as const;
}

interface Props {
  index: CornerIndex;
  corner: Point;
  /** The size of the photo on the screen. */
  size: Size;
  onMove(to: Point): void;
  onHold(isHeld: boolean): void;
}

export function CornerHandle({ index, corner, size, onMove, onHold }: Props) {
  const { t } = useTranslation();
  const [grabbedAt, setGrabbedAt] = useState<Point | null>(null);
  const nudges = nudgesFor(index);
  const percent = { x: Math.round(corner.x * 100), y: Math.round(corner.y * 100) };

  function hold(isHeld: boolean) {
    setGrabbedAt(isHeld ? corner : null);
    onHold(isHeld);
  }

  const drag = Gesture.Pan()
    .withTestId(NAMES[index])
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => hold(true))
    .onUpdate(({ translationX, translationY }) => {
      const from = grabbedAt ?? corner;
      onMove({ x: from.x + translationX / size.width, y: from.y + translationY / size.height });
    })
    .onFinalize(() => hold(false));

  function nudge({ nativeEvent }: AccessibilityActionEvent) {
    const way = nudges.find(({ name }) => name === nativeEvent.actionName);
    if (way) onMove({ x: corner.x + way.x * NUDGE, y: corner.y + way.y * NUDGE });
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`scanner.adjust.corner.${NAMES[index]}`)}
        aria-valuetext={t('scanner.adjust.position', percent)}
        accessibilityActions={nudges.map(({ name }) => ({
          name,
          label: t(`scanner.adjust.move.${name}`),
        }))}
        onAccessibilityAction={nudge}
        style={[styles.target, { left: corner.x * size.width, top: corner.y * size.height }]}
      >
        <View style={styles.ring} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.touch, height: sizes.touch, padding: 7 },
  ring: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.white,
    backgroundColor: colors.actionGlass,
  },
});
