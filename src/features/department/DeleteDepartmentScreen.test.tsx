import { screen } from '@testing-library/react-native';
import { ownerOf, see, tap, type } from '../../../dev/testing/app';
import { openFromSettings } from './testing/steps';

test('nothing can be deleted until the whole name is typed', async () => {
  await openFromSettings(await ownerOf('Physics'), 'Delete department');

  await type('Type its name to confirm', 'Phys');

  expect(screen.getByRole('button', { name: 'Delete department' })).toBeDisabled();
});

test('the name, in any case, deletes the department and leaves its owner at the start', async () => {
  const owner = await ownerOf('Physics');
  await openFromSettings(owner, 'Delete department');

  await type('Type its name to confirm', 'physics ');
  await tap('Delete department');

  await see('Start your notice board');
  expect(await owner.me()).toMatchObject({ departmentId: null });
});
