import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { keepToastsAbove } from '../../../store/toastClearance';

/** While this screen is in front, toasts stay at least this far above the home bar. */
export function useToastsAbove(height: number): void {
  useFocusEffect(useCallback(() => keepToastsAbove(height), [height]));
}
