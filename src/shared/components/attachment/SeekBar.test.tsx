import { render, screen } from '@testing-library/react-native';
import '../../i18n';
import { SeekBar } from './SeekBar';

test("a length that would round the other way reads as it does on the notice's card", () => {
  render(<SeekBar elapsed={0} length={15.48} statedLength={16} onSeek={jest.fn()} />);

  expect(screen.getByText('0:16')).toBeOnTheScreen();
});
