import { useWindowDimensions } from 'react-native';

const LARGEST_USUAL_SCALE = 1.3;

/** Whether the phone's text is so large that words need the room of what stands beside them. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGEST_USUAL_SCALE;
}
