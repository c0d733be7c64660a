import { render, screen } from '@testing-library/react-native';
import { Avatar } from './Avatar';

test.each([
  ['Mira K.', 'MK'],
  ['Prof. Dr Anita van Rao', 'AR'],
  ['Drew (Exams)', 'DE'],
  ['李明', '李'],
  ['😮', '😮'],
])('the initials of %j are %j', (name, initials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
