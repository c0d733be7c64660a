import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, shadows, spacing } from '../../theme';
import { ScreenReaderFocus } from './ScreenReaderFocus';
import { Scrim } from './Scrim';

const SLIDE_IN = SlideInDown.duration(280).easing(Easing.bezier(0.1, 0.8, 0.2, 1));
const SLIDE_OUT = SlideOutDown.duration(200);

const TAP_SLOP = 8;
const CLOSING_DISTANCE = 110;
/** A flick counts for as far as it would carry the sheet in this time. */
const FLICK_SECONDS = 0.15;

function swipeDown(drag: SharedValue<number>, onClose: () => void) {
  return Gesture.Pan()
    .activeOffsetY(TAP_SLOP)
    .failOffsetY(-TAP_SLOP)
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      const reach = translationY + velocityY * FLICK_SECONDS;
      if (wasReleased && reach > CLOSING_DISTANCE) scheduleOnRN(onClose);
      else drag.set(withSpring(0));
    });
}

interface Props {
  head: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The menu's floating card. A swipe down closes it, unless the list has to scroll back first. */
export function Sheet({ head, onClose, children }: Props) {
  const [isScrolled, setIsScrolled] = useState(false);
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));

  const scroll = Gesture.Native();
  const headSwipe = swipeDown(drag, onClose).withTestId('head-swipe');
  const listSwipe = swipeDown(drag, onClose)
    .enabled(!isScrolled)
    .blocksExternalGesture(scroll)
    .withTestId('list-swipe');

  return (
    <Scrim onDismiss={onClose} justifyContent="flex-end">
      <Animated.View entering={SLIDE_IN} exiting={SLIDE_OUT} style={styles.fitted}>
        <Animated.View role="menu" testID="menu" style={[styles.fitted, styles.card, dragged]}>
          <GestureDetector gesture={headSwipe}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <ScreenReaderFocus style={styles.head}>{head}</ScreenReaderFocus>
            </View>
          </GestureDetector>
          <GestureDetector gesture={listSwipe}>
            <View collapsable={false} style={styles.fitted}>
              <GestureDetector gesture={scroll}>
                <ScrollView
                  bounces={false}
                  onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                  scrollEventThrottle={16}
                  contentContainerStyle={styles.list}
                >
                  {children}
                </ScrollView>
              </GestureDetector>
            </View>
          </GestureDetector>
        </Animated.View>
      </Animated.View>
    </Scrim>
  );
}

const SIDE = 18;

const styles = StyleSheet.create({
  fitted: { flexShrink: 1 },
  card: { borderRadius: radius.sheet, backgroundColor: colors.card, boxShadow: shadows.raised },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  head: {
    gap: 2,
    marginHorizontal: SIDE,
    paddingVertical: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  list: { paddingHorizontal: SIDE, paddingVertical: spacing.small },
});
