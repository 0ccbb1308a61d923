import { TODAY } from '@/__tests__/support/test-section';
import { assignColumn, matchColumns } from '@/domain/roster-import/columns';
import { parseRosterRows } from '@/domain/roster-import/parse-rows';
import { readRosterText } from '@/domain/roster-import/read-roster';
import { splitFullName } from '@/domain/roster-import/split-name';

function parseDates(cells, answers = {}) {
  const text = ['Name\tDOB', ...cells.map((cell) => `Ivy Park\t${cell}`)].join('\n');
  return parseRosterRows(readRosterText(text).tables[0], answers, TODAY);
}

const listBirthDates = (roster) => roster.youth.map(({ birthDate }) => birthDate);

describe('column matching', () => {
  test.each([
    'First Name|Last Name|Date of Birth (dd/mm/yyyy)',
    "Scout's first name|Scout's last name|D.O.B.",
    'first_name|last_name|birthDate',
    'Name|Surname|Birthday',
    'Prénom|Nom|Né(e) le',
    'Vorname|Name|Geburtsdatum',
    'Nombre|Apellidos|Fecha de nacimiento',
    'Nome|Sobrenome|Data de nascimento',
    "First|Last|DOB|Parent first name|Parent's DOB",
  ])('recognizes %s', (header) => {
    expect(matchColumns(header.split('|'))).toEqual({ firstName: 0, lastName: 1, birthDate: 2 });
  });

  test('assigning a column takes it from its previous field', () => {
    expect(assignColumn({ firstName: 0, lastName: 1 }, 0, 'lastName')).toEqual({ lastName: 0 });
  });
});

describe('full names', () => {
  test.each([
    ['Amara Diallo', false, 'Amara', 'Diallo'],
    ['Mary Ann Lee', false, 'Mary Ann', 'Lee'],
    ['Ana de la Cruz', false, 'Ana', 'de la Cruz'],
    ['Luis Ortega, Jr.', false, 'Luis', 'Ortega, Jr.'],
    ['Ortega, Jr., Luis', false, 'Luis', 'Ortega, Jr.'],
    ['Roy, Émile', false, 'Émile', 'Roy'],
    ['ROY Émile', false, 'Émile', 'ROY'],
    ['TJ Brandt', false, 'TJ', 'Brandt'],
    ['van Dijk Anna Maria', true, 'Anna Maria', 'van Dijk'],
    ['Anna van der Berg', false, 'Anna', 'van der Berg'],
    ['van der Berg Anna', true, 'Anna', 'van der Berg'],
    ['José Ortega y Gasset', false, 'José', 'Ortega y Gasset'],
    ['Al Brandt', false, 'Al', 'Brandt'],
    ['Minh Le', false, 'Minh', 'Le'],
    ['Le Minh', true, 'Minh', 'Le'],
    ['Mei', false, 'Mei', ''],
  ])('splits %s', (fullName, isReversed, firstName, lastName) => {
    expect(splitFullName({ text: fullName, isReversed })).toEqual({ firstName, lastName });
  });

  test.each([
    ['José García López', false, 'José', 'García López'],
    ['García López José Luis', true, 'José Luis', 'García López'],
    ['María del Carmen García de León', false, 'María del Carmen', 'García de León'],
    ['Anna van der Berg', false, 'Anna', 'van der Berg'],
    ['Ivy Park', false, 'Ivy', 'Park'],
    ['Park Ivy', true, 'Ivy', 'Park'],
  ])('splits %s with two last names', (text, isReversed, firstName, lastName) => {
    expect(splitFullName({ text, isReversed }, 2)).toEqual({ firstName, lastName });
  });
});

test.each(['Zo\ufffd', '\u001b[32mZoé'])('the damaged name %j is left out', (firstName) => {
  const { tables } = readRosterText(`Name,DOB\n${firstName} Côté,2016-05-03`);
  expect(parseRosterRows(tables[0], {}, TODAY).skipped[0].reason).toBe(
    'The name has unreadable letters',
  );
});

describe('birth dates', () => {
  test.each([
    '2013-11-23',
    '2013/11/23',
    '20131123',
    '20131123.0',
    '20,131,123',
    '20 131 123',
    '2.0131123E+07',
    '23112013',
    '2013-11-23T00:00:00Z',
    '11/23/2013 12:00:00 AM',
    '23.11.13',
    '23-Nov-13',
    'November 23rd, 2013',
    'Saturday, 23 November 2013',
    '23 de novembro de 2013',
    '23. Nov. 2013',
    '2013年11月23日',
    '41601',
  ])('reads %s', (cell) => {
    expect(listBirthDates(parseDates([cell]))).toEqual(['2013-11-23']);
  });

  test.each(['2014-02-30', '2014', 'June 2014', '13/13/2014', '2.01311E+07', 'unknown'])(
    'leaves out %s',
    (cell) => {
      expect(parseDates([cell]).skipped[0].reason).toBe(`“${cell}” cannot be read as a date`);
    },
  );

  test('one date settles the order of the whole column', () => {
    expect(listBirthDates(parseDates(['03/04/2015', '24/01/2014']))[0]).toBe('2015-04-03');
  });

  test('dates that are equal in both orders need no question', () => {
    expect(listBirthDates(parseDates(['03/03/2015']))).toEqual(['2015-03-03']);
  });

  test('an ambiguous column gives a question with both readings', () => {
    expect(parseDates(['03/04/2015']).options).toEqual([
      { order: 'day_first', date: '2015-04-03' },
      { order: 'month_first', date: '2015-03-04' },
    ]);
  });

  test('a column that mixes orders gives a question', () => {
    expect(parseDates(['24/01/2014', '01/24/2014', '03/04/2015']).step).toBe('date_order');
  });

  test('a two-digit year that may come first gives a question', () => {
    expect(parseDates(['14-06-04']).options.map(({ date }) => date)).toEqual([
      '2004-06-14',
      '2014-06-04',
    ]);
  });

  test('the answer applies to the column', () => {
    const roster = parseDates(['03/04/2015'], { dateOrder: 'month_first' });
    expect(listBirthDates(roster)).toEqual(['2015-03-04']);
  });
});
