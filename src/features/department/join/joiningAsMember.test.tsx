import { joinLink } from '@pinweek/contract';
import { randomUUID } from 'expo-crypto';
import { colleagueOf, ownerOf, see, studentOf, tap } from '../../../../dev/testing/app';
import { enqueue } from '../../../shared/offline/queue';
import { openFromSettings, scan, seeBoardOf } from '../testing/steps';

let physics, chemistry;
beforeEach(async () => {
  [physics, chemistry] = await Promise.all([ownerOf('Physics'), ownerOf('Chemistry')]);
});

const openJoinAs = (person) => openFromSettings(person, /^Join/);
const scanCodeOf = async (owner, space) => scan(joinLink(await owner.joinCode(space)));

test('joining another department asks about leaving this one', async () => {
  await openJoinAs(await studentOf(physics, 'ug'));

  await scanCodeOf(chemistry, 'pg');
  await see(/You'll leave Physics/);
  await tap('Leave and join');

  await seeBoardOf('Chemistry');
});

test('a graduate moves to Alumni by scanning its code', async () => {
  const graduate = await studentOf(physics, 'ug');
  await openJoinAs(graduate);

  await scanCodeOf(physics, 'alumni');
  await see('Move to Alumni?');
  await tap('Move');

  await seeBoardOf('Physics');
  expect(await graduate.me()).toMatchObject({ space: 'alumni' });
});

test("a student who scans their own space's code is told that they have joined", async () => {
  await openJoinAs(await studentOf(physics, 'ug'));

  await scanCodeOf(physics, 'ug');

  await see("You've already joined");
});

test('staff who try their own code are told that it works', async () => {
  await openJoinAs(physics);

  await scanCodeOf(physics, 'pg');

  await see('It takes students to the Postgraduates space of Physics. You stay staff.');
});

test('an owner is told why they cannot join elsewhere', async () => {
  await openJoinAs(physics);

  await scanCodeOf(chemistry, 'ug');

  await see(/make a colleague the owner of Physics or delete it/);
});

test('staff are warned that leaving loses their unsent actions', async () => {
  await openJoinAs(await colleagueOf(physics));
  const refusedPost = { noticeId: randomUUID(), title: '', body: '', spaces: ['ug'], file: null };
  await enqueue({ type: 'createNotice', payload: refusedPost });

  await scanCodeOf(chemistry, 'ug');

  await see(/1 action hasn't been sent yet, and will be lost/);
});
