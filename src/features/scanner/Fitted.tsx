import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Size } from './detection/corners';

interface Props {
  /** Only its proportions count. */
  shape: Size;
  margin: number;
  children(size: Size): ReactNode;
}

/** Takes the free space, and centres in it the largest box of a shape. */
export function Fitted({ shape, margin, children }: Props) {
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState<Size | null>(null);
  const room = measured ?? screen;
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  const size = { width: shape.width * scale, height: shape.height * scale };

  return (
    <View
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
      style={[styles.room, { margin, opacity: measured ? 1 : 0 }]}
    >
      <View style={size}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
