import { foldForSearch, searchTerms } from '@pinweek/contract';
import fc from 'fast-check';
import { highlight } from './highlight';

const marked = (...input) =>
  highlight(...input)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

test.each([
  ['Exam Timetable', 'time EXAM', '[Exam] [Time]table'],
  ['Résumé clinic', 'resume', '[Résumé] clinic'],
  ['Re\u0301sume\u0301 clinic', 'resume', '[Re\u0301sume\u0301] clinic'],
  ['Große Straße 5', 'strasse 5', 'Große [Straße] [5]'],
  ['Maße', 'mas', '[Maß]e'],
  ['Hauptstrasse', 'straße', 'Haupt[strasse]'],
  ['The ﬁnal oﬃce hour', 'hour', 'The ﬁnal oﬃce [hour]'],
  ['the dean’s office', "dean's", 'the [dean’s] office'],
  ['😮 期末考试', '考试', '😮 期末[考试]'],
  ['C++ (and C)', 'c++', '[C++] (and C)'],
  ['timetable', 'time metab', '[timetab]le'],
])('in "%s", "%s" marks %s', (text, query, expected) => {
  expect(marked(text, query)).toBe(expected);
});

test('a snippet starts at a word shortly before the first match', () => {
  expect(marked('Practicals start on Monday in Lab 2', 'lab', 12)).toBe('…Monday in [Lab] 2');
});

test('a snippet of text with no spaces starts a few letters before the match', () => {
  expect(marked('物理系的期末考试', '考试', 2)).toBe('…期末[考试]');
});

test('a text that does not match is kept from its start', () => {
  expect(marked('Practicals start on Monday', 'lab', 5)).toBe('Practicals start on Monday');
});

test('a text is kept whole, and has a highlight exactly when a search would find it', () => {
  const unit = fc.constantFrom(...'aAsSßæéeİıςΣσﬁ’" 考😮\u0301ｶﾞ\u1112\u1161\u11ab');

  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 2 }), (text, query) => {
      const runs = highlight(text, query);
      const isFound = searchTerms(query).some((term) => foldForSearch(text).includes(term));

      expect(runs.map((run) => run.text).join('')).toBe(text);
      expect(runs.some(({ isMatch }) => isMatch)).toBe(isFound);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
