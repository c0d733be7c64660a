import {
  colleagueOf,
  openAppAs,
  ownerOf,
  restartApp,
  see,
  seeNo,
  studentOf,
  tap,
} from '../../../dev/testing/app';

let owner, student, department;
beforeEach(async () => {
  owner = await ownerOf('Physics');
  student = await studentOf(owner, 'ug');
  department = `/departments/${owner.user.departmentId}`;
});

const moveStudent = (space) =>
  owner.call('PATCH', `${department}/members/${student.user.id}`, { space });

async function openBoardAs(person) {
  await openAppAs(person);
  await see('No notices in the last 7 days');
}

test('a student who is moved lands on their new board, and is told why', async () => {
  await openBoardAs(student);

  await moveStudent('pg');

  await see("You're now in Postgraduates");
  await tap('OK');
  await see('PG');
});

test('a student who is removed lands on Join, and is told why', async () => {
  await openBoardAs(student);

  await owner.call('DELETE', `${department}/members/${student.user.id}`);

  await see('You were removed from Physics');
  await tap('OK');
  await see('Join a department');
});

test('a deletion that happened while the app was closed is explained at launch', async () => {
  await owner.call('DELETE', department, { name: 'Physics' });

  await openAppAs(student);

  await see('Physics was deleted');
});

test('a colleague is told when they are made the owner', async () => {
  const colleague = await colleagueOf(owner);
  await openBoardAs(colleague);

  await owner.call('POST', `${department}/transfer`, { userId: colleague.user.id });

  await see('You now own Physics');
});

test('a change is explained only once', async () => {
  await moveStudent('pg');
  await openAppAs(student);
  await tap('OK');

  await restartApp();

  await see('No notices in the last 7 days');
  await seeNo("You're now in Postgraduates");
});
