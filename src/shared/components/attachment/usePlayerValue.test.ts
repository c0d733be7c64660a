import { renderHook } from '@testing-library/react-native';
import { usePlayerValue } from './usePlayerValue';

test('a file that loads before anything listens still shows its length', () => {
  const player = {
    duration: 0,
    addListener() {
      player.duration = 3;
      return { remove() {} };
    },
  };

  const { result } = renderHook(() => usePlayerValue(player, 'loaded', () => player.duration));

  expect(result.current).toBe(3);
});
