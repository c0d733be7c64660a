import { screen } from '@testing-library/react-native';
import { goOffline, goOnline, loseServer, physics, sample } from '../../../dev/testing/app';
import { expectListed, openLiveAppAs, readNotice, searchFor } from '../../../dev/testing/reading';

async function studentWhoReadOneOfTwo() {
  const { staff, ug } = await physics();
  await staff.post({ title: 'Lab moved' });
  await staff.post({ title: 'Exam rules' });
  const notice = await staff.post({ title: 'Exam timetable' });
  await openLiveAppAs(ug);
  await readNotice(notice);
  return { staff, notice };
}

test('online, it searches the whole board and says so', async () => {
  await studentWhoReadOneOfTwo();

  await searchFor('exam');

  await expectListed(['Exam timetable', 'Exam rules']);
  expect(screen.getByText('Searching the whole board')).toBeOnTheScreen();
});

test.each([
  ['offline', goOffline],
  ['on Wi-Fi that leads nowhere', loseServer],
])('%s, it searches the opened notices and says so', async (_, cutOff) => {
  await studentWhoReadOneOfTwo();
  await cutOff();

  await searchFor('exam');

  expect(await screen.findByText("You're offline. Searching opened notices.")).toBeOnTheScreen();
  await expectListed(['Exam timetable']);
});

test('back online, the same search covers the whole board', async () => {
  await studentWhoReadOneOfTwo();
  await goOffline();
  await searchFor('exam');
  await expectListed(['Exam timetable']);

  await goOnline();

  await expectListed(['Exam timetable', 'Exam rules']);
});

test('staff search every space', async () => {
  const { staff } = await physics();
  await staff.post({ title: 'Reunion', spaces: ['alumni'] });
  await openLiveAppAs(staff);

  await searchFor('reunion');

  await expectListed(['Reunion']);
});

test('matches are highlighted in the title, in a snippet and in the file name', async () => {
  const { staff, ug } = await physics();
  const body = `${'Come along. '.repeat(50)}Bring your resume.`;
  const file = { ...sample('timetable.pdf'), name: 'RESUME_tips.pdf' };
  await staff.post({ title: 'Résumé clinic', body, file });
  await openLiveAppAs(ug);

  await searchFor('resume');

  const matches = await screen.findAllByTestId('match');
  expect(matches.map((match) => match.props.children)).toEqual(['Résumé', 'resume', 'RESUME']);
  expect(screen.getByText(/^….{0,30}resume\.$/)).toBeOnTheScreen();
});

test('results follow new notices and edits', async () => {
  const { staff, notice } = await studentWhoReadOneOfTwo();
  await searchFor('exam');
  await expectListed(['Exam timetable', 'Exam rules']);

  await staff.post({ title: 'Picnic' });
  await staff.post({ title: 'Exam results' });
  await staff.edit(notice, { title: 'Timetable' });

  await expectListed(['Exam results', 'Exam rules']);
});

test('a search that finds nothing says so', async () => {
  await studentWhoReadOneOfTwo();

  await searchFor('"zebra');

  expect(await screen.findByText('Nothing matches “"zebra”')).toBeOnTheScreen();
});

test('an overlong search is refused with the limit', async () => {
  await studentWhoReadOneOfTwo();

  await searchFor('a'.repeat(201));

  expect(await screen.findByText('A search can have at most 200 characters.')).toBeOnTheScreen();
});
