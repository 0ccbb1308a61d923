import type { SectionType } from '@/domain/documents';

import type { AccountName } from './accounts';

export type SampleYouth = readonly [
  firstName: string,
  lastName: string,
  age: number,
  patrolName: string,
  rankIndex: number,
  /** The number of done requirements in the current rank. */
  doneCount: number,
  /** Null for a youth with no records. */
  daysSinceLastRecord: number | null,
];

export interface SampleSection {
  name: string;
  type: SectionType;
  coordinator: AccountName;
  leaders: AccountName[];
  youth: SampleYouth[];
  archivedYouth: SampleYouth[];
}

export const SAMPLE_TROOP: SampleSection = {
  name: '3rd Riverside Troop',
  type: 'troop',
  coordinator: 'coordinator',
  leaders: ['leader', 'overdueLeader'],
  youth: [
    ['Amara', 'Diallo', 12, 'Otters', 1, 5, 0],
    ['Noor', 'Abbas', 11, 'Otters', 0, 2, 2],
    ['Theo', 'Brandt', 13, 'Otters', 1, 7, 28],
    ['Mei', 'Chen', 12, 'Otters', 1, 3, 7],
    ['Luis', 'Ortega', 11, 'Otters', 0, 0, null],
    ['Hannah', 'Lindqvist', 15, 'Otters', 3, 4, 3],
    ['Émile', 'Roy', 14, 'Falcons', 2, 10, 7],
    ['Zoë', 'Papadakis', 13, 'Falcons', 1, 8, 1],
    ['Kofi', 'Mensah', 12, 'Falcons', 1, 2, 9],
    ['Isla', 'MacLeod', 11, 'Falcons', 0, 7, 2],
    ['Arjun', 'Patel', 14, 'Falcons', 2, 4, 5],
    ['Maximiliana', 'Featherstonehaugh-Villanueva', 13, 'Falcons', 1, 4, 12],
    ['Søren', 'Østergaard', 15, 'Foxes', 3, 10, 16],
    ['Layla', 'Haddad', 12, 'Foxes', 0, 8, 1],
    ['Jack', "O'Connor", 13, 'Foxes', 1, 1, 47],
    ['Yuki', 'Tanaka', 14, 'Foxes', 2, 6, 4],
    ['Mateo', 'Álvarez', 11, 'Foxes', 0, 4, 6],
    ['Grace', 'Wanjiru', 13, 'Foxes', 2, 1, 3],
    ['Oliver', 'Hughes', 12, 'Badgers', 0, 5, 63],
    ['Linh', 'Nguyễn', 14, 'Badgers', 2, 9, 2],
    ['Tomasz', 'Zieliński', 13, 'Badgers', 1, 6, 8],
    ['Freya', 'Jensen', 11, 'Badgers', 0, 3, 5],
    ['Elijah', 'Carter', 15, 'Badgers', 3, 2, 10],
    ['Sofia', 'Rossi', 12, 'Badgers', 1, 0, 4],
  ],
  archivedYouth: [['Ben', 'Sutherland', 16, 'Badgers', 2, 3, 95]],
};

export const SAMPLE_PACK: SampleSection = {
  name: 'Willow Creek Pack',
  type: 'pack',
  coordinator: 'packCoordinator',
  leaders: ['coordinator'],
  youth: [
    ['Poppy', 'Adams', 8, 'Red Six', 0, 5, 3],
    ['Idris', 'Bello', 9, 'Red Six', 1, 4, 3],
    ['Clara', 'Dubois', 10, 'Red Six', 2, 2, 10],
    ['Finn', 'Gallagher', 8, 'Red Six', 0, 8, 3],
    ['Anika', 'Rao', 9, 'Blue Six', 1, 6, 10],
    ['Leo', 'Moreau', 8, 'Blue Six', 0, 1, 24],
    ['Hana', 'Kim', 10, 'Blue Six', 3, 3, 3],
    ['Oscar', 'Silva', 8, 'Blue Six', 0, 0, null],
  ],
  archivedYouth: [],
};

export const SAMPLE_CREW: SampleSection = {
  name: 'North Ridge Crew',
  type: 'crew',
  coordinator: 'coordinator',
  leaders: [],
  youth: [
    ['Jonas', 'Becker', 19, '', 0, 6, 6],
    ['Aaliyah', 'Brooks', 21, '', 2, 3, 6],
    ['Inês', 'Carvalho', 20, '', 1, 5, 13],
    ['Rohan', 'Desai', 23, '', 3, 4, 20],
    ['Tess', 'van Dijk', 18, '', 0, 2, 6],
  ],
  archivedYouth: [],
};
