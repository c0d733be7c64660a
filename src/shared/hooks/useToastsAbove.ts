import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { keepDockAbove } from '../../store/dock';

/** While this screen is in front, toasts stay at least this far above the home bar. */
export function useToastsAbove(height: number): void {
  useFocusEffect(useCallback(() => keepDockAbove(height), [height]));
}
