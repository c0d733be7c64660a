import { foldForSearch, type Space } from '@pinweek/contract';
import { foldNumbers } from '../../../server/src/account/queries';
import { TEST_LOGINS } from '../testLogins';

const GIVEN_NAMES = `Aarav Amara Ben Chloé Daniel Elif Farah Gabriel Hana Ibrahim Isla Jonas Kavya
  Liam Mei Noah Olivia Pedro Qasim Rosa Sofia Tomás Yuki`.split(/\s+/);
const FAMILY_NAMES = `Adeyemi Banerjee Chen Dubois Evans Fernández García Haddad Ito Jensen Kowalski
  Larsen Mensah Nair O'Brien Petrov Qureshi Rossi Singh Tanaka Usman Varga Walker Xu Yılmaz Zhou
  Murphy Novak Okoye`.split(/\s+/);

export const STAFF = {
  head: { email: TEST_LOGINS.staff, name: 'Dr Anita Rao' },
  exams: { email: 'exams@example.edu', name: 'Exams Office' },
  labs: { email: 'labs@example.edu', name: 'Lab Coordinator' },
  office: { email: 'office@example.edu', name: 'Department Office' },
  research: { email: 'e.lindqvist@example.edu', name: 'Prof. Erik Lindqvist' },
};

const COHORTS: { space: Space; size: number; testLoginName: string }[] = [
  { space: 'ug', size: 212, testLoginName: 'Mira Kapoor' },
  { space: 'pg', size: 64, testLoginName: 'Samuel Okafor' },
  { space: 'alumni', size: 118, testLoginName: 'Lena Fischer' },
];

/** The lists' lengths share no factor, so no name comes up twice. */
function inventPerson(serial: number) {
  const name = `${GIVEN_NAMES[serial % GIVEN_NAMES.length]} ${FAMILY_NAMES[serial % FAMILY_NAMES.length]}`;
  const mailbox = foldForSearch(name).replace(' ', '.').replace("'", '');
  return { name, email: `${mailbox}@example.edu` };
}

const staff = Object.values(STAFF).map((person) => ({ ...person, role: 'staff', space: null }));

const students = COHORTS.flatMap(({ space, size, testLoginName }, cohort) => {
  const testLogin = { name: testLoginName, email: TEST_LOGINS[space] };
  const others = Array.from({ length: size - 1 }, (_, index) =>
    inventPerson(index * COHORTS.length + cohort),
  );
  return [testLogin, ...others].map((person) => ({ ...person, role: 'student', space }));
});

export const PEOPLE = [...staff, ...students].map((person, index) => {
  const number = `PH${24_000 + index}`;
  // This range of numbers is reserved for fiction.
  const phone = index % 3 === 0 ? `+44 7700 ${900_000 + index}` : null;
  const numbers = foldNumbers({ memberNumber: number, phone });
  return { ...person, folded: foldForSearch(person.name), number, phone, numbers };
});
