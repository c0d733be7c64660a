import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>Moderation</Text>);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('Moderation').props.style);

  expect(lineHeight).toBeUndefined();
});
