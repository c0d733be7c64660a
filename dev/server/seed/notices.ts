import type { Space } from '@pinweek/contract';
import { TEST_LOGINS } from '../testLogins';
import { STAFF } from './people';

export interface SampleComment {
  text: string;
  /** An email address. Left out, one of the notice's readers wrote it. */
  by?: string;
  reports?: number;
}

export interface SampleNotice {
  title: string;
  body: string;
  by: string;
  spaces: Space[];
  /** `source` is in ./media. */
  file?: { name: string; source: string };
  hoursAgo: number;
  /** The share of its audience that has opened it. */
  reach: number;
  comments?: SampleComment[];
}

export const THIS_WEEK: SampleNotice[] = [
  {
    title: 'Exam timetable',
    body: 'Practicals start on Monday. Bring your ID card and your lab record.',
    by: STAFF.exams.email,
    spaces: ['ug'],
    file: { name: 'Exam timetable.pdf', source: 'exam-timetable.pdf' },
    hoursAgo: 2,
    reach: 0.87,
    comments: [
      { text: 'Is the optics practical in Lab 2?', by: TEST_LOGINS.ug },
      { text: 'Yes, Lab 2 at 9:00.', by: STAFF.exams.email },
      { text: 'Selling last year’s answers, message me', reports: 3 },
    ],
  },
  {
    title: 'Colloquium: listening to black holes',
    body:
      'Dr Naomi Achebe shows what ten years of gravitational waves have taught us.\n\n' +
      'Thursday at 16:00 in Lecture Theatre A, with tea from 15:30. ' +
      'To watch from home: https://example.edu/physics/colloquium',
    by: STAFF.head.email,
    spaces: ['ug', 'pg', 'alumni'],
    hoursAgo: 7,
    reach: 0.46,
    comments: [
      { text: 'Will there be a recording? I’m eight time zones away.', by: TEST_LOGINS.alumni },
      { text: 'There will, at the same link from Friday.', by: STAFF.head.email },
    ],
  },
  {
    title: 'Thesis drafts are due this month',
    body: 'Send a full draft to your supervisor and your second reader. If you need more time, tell me this week.',
    by: STAFF.research.email,
    spaces: ['pg'],
    hoursAgo: 20,
    reach: 0.9,
    comments: [
      { text: 'Do appendices count towards the word limit?', by: TEST_LOGINS.pg },
      { text: 'No, and nor does the bibliography.', by: STAFF.research.email },
    ],
  },
  {
    title: 'Laser safety briefing',
    body: 'Everybody who uses the optics benches must go through this before their next session.',
    by: STAFF.labs.email,
    spaces: ['ug', 'pg'],
    file: { name: 'Safety briefing.mp4', source: 'safety-briefing.mp4' },
    hoursAgo: 28,
    reach: 0.55,
  },
  {
    title: 'Mentors wanted for final-year students',
    body: 'Could you spare an hour a month to talk about life after a physics degree? Write to office@example.edu.',
    by: STAFF.office.email,
    spaces: ['alumni'],
    hoursAgo: 45,
    reach: 0.52,
    comments: [{ text: 'Happy to. I work in medical imaging, if anyone is curious about that.' }],
  },
  {
    title: 'Observatory night',
    body: 'Saturn is well placed this week. Meet on the roof of the east wing at 20:00, and dress warmly.',
    by: STAFF.head.email,
    spaces: ['ug', 'pg', 'alumni'],
    file: { name: 'Observatory night.jpg', source: 'observatory-night.jpg' },
    hoursAgo: 70,
    reach: 0.6,
    comments: [
      { text: 'Can we bring a friend from another department?' },
      { text: 'One guest each is fine.', by: STAFF.head.email },
      { text: 'Party at mine instead, who needs planets', reports: 1 },
    ],
  },
  {
    title: 'PHY-204 tutorial moves to Room 118',
    body: 'The heating in Room 210 is being repaired. Same time, one floor down, until the end of term.',
    by: STAFF.research.email,
    spaces: ['ug'],
    file: { name: 'Room change.m4a', source: 'room-change.m4a' },
    hoursAgo: 98,
    reach: 0.68,
  },
  {
    title: 'The cluster is down on Saturday',
    body: 'Storage is being replaced from 08:00 to 18:00. Running jobs will be stopped, so write checkpoints.',
    by: STAFF.labs.email,
    spaces: ['pg'],
    hoursAgo: 120,
    reach: 0.8,
  },
  {
    title: 'Scholarship forms close on Friday',
    body: 'Hand the signed form in at Room 104.',
    by: STAFF.office.email,
    spaces: ['ug', 'pg'],
    file: { name: 'Scholarship form.pdf', source: 'scholarship-form.pdf' },
    hoursAgo: 160,
    reach: 0.74,
    comments: [
      { text: 'Does a scanned signature count?' },
      { text: 'It does, as long as we can read it.', by: STAFF.office.email },
      { text: 'Thank you!' },
    ],
  },
];

const DAYS_AGO = [8, 9, 9, 10, 12, 13, 15, 16, 16, 17, 17, 18, 20, 22, 23, 26, 27, 28];

/** These expire as soon as they are seeded, and leave their counts to the Summary. */
export const EARLIER_THIS_MONTH: SampleNotice[] = DAYS_AGO.map((days, index) => ({
  title: 'An earlier notice',
  body: '',
  by: STAFF.office.email,
  spaces: index % 3 === 0 ? ['ug', 'pg'] : ['ug'],
  hoursAgo: days * 24,
  reach: 0.8 - index * 0.025,
}));
