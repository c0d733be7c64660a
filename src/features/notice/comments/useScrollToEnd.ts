import { useRef } from 'react';
import type { FlatList } from 'react-native';

const GROWING_MS = 1_000;

/** A list learns its length only as its rows are drawn, so this follows the end while it grows. */
export function useScrollToEnd() {
  const list = useRef<FlatList>(null);
  const height = useRef(0);
  const followsUntil = useRef(0);

  function scrollToEnd() {
    followsUntil.current = Date.now() + GROWING_MS;
    list.current?.scrollToOffset({ offset: height.current });
  }

  function onContentSizeChange(_width: number, contentHeight: number) {
    height.current = contentHeight;
    if (Date.now() < followsUntil.current) scrollToEnd();
  }

  function onScrollBeginDrag() {
    followsUntil.current = 0;
  }

  return { scrollToEnd, listProps: { ref: list, onContentSizeChange, onScrollBeginDrag } };
}
