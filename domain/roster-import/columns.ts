import { foldText } from '@/domain/text';

export const ROSTER_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'reversedFullName',
  'birthDate',
  'rank',
  'patrol',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

/** The zero-based column index of each matched field. */
export type ColumnMatch = Partial<Record<RosterField, number>>;

/** English, French, German, Spanish and Portuguese headings, in order of preference. */
const HEADINGS: Record<RosterField | 'name', string> = {
  firstName: `first name, first names, given name, given names, forename, forenames, first, fname,
    prénom, prénoms, vorname, vornamen, rufname, nombre de pila, primer nombre, primeiro nome,
    nome próprio`,
  lastName: `last name, surname, family name, last, lname, nom de famille, nachname, familienname,
    zuname, apellidos, apellido, primer apellido, apellido paterno, sobrenome, apelido, apelidos,
    último nome`,
  fullName: `full name, first and last name, nom complet, prénom nom, prénom et nom,
    vor und nachname, vorname nachname, vollständiger name, nombre completo, nombre y apellido,
    nombre y apellidos, nome completo, nome e sobrenome`,
  reversedFullName: `last first, last name first name, surname forename, nom prénom, nom et prénom,
    name vorname, nachname vorname, apellido y nombre, apellidos y nombre, apellidos y nombres,
    apellidos nombre, sobrenome nome`,
  // The first, last or full name, depending on the other columns.
  name: 'name, names, nom, nombre, nombres, nome',
  birthDate: `birth date, date of birth, dob, birthday, born, date de naissance, naissance,
    date naissance, né le, née le, ddn, geburtsdatum, geburtstag, geb datum, geboren, geboren am,
    geb, fecha de nacimiento, fecha nacimiento, nacimiento, f nacimiento, fecha nac,
    data de nascimento, data nascimento, nascimento, data nasc`,
  rank: `rank, current rank, starting rank, stage, level, rang, étape, progression, stufe, rango,
    etapa, nivel, progressão`,
  patrol: `patrol, patrol name, six, den, team, patrouille, sizaine, équipe, sippe, rudel, fähnli,
    patrulla, seisena, equipo, patrulha, matilha, bando, equipa`,
};

const SUBJECT_PREFIX_PATTERN = /^(youth|scout|cub|member|child|participant)('s)?[\s_]+/;

/** Drops case, accents, punctuation, a remark in parentheses and a prefix such as "Scout's". */
function normalizeHeading(heading: string): string {
  return foldText(heading)
    .trim()
    .replace(SUBJECT_PREFIX_PATTERN, '')
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const MAX_HEADING_LENGTH = 60;

const KNOWN_HEADINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings
      .split(',')
      .map((heading, priority) => [normalizeHeading(heading), { field, priority }] as const),
  ),
);

/** Matches whole headings only, so that "Parent first name" matches no field. */
export function matchColumns(headings: readonly string[]): ColumnMatch {
  const candidates = headings.flatMap((heading, index) => {
    const known =
      heading.length <= MAX_HEADING_LENGTH && KNOWN_HEADINGS.get(normalizeHeading(heading));
    return known ? [{ ...known, index }] : [];
  });
  // The preferred candidate sorts last, and so replaces the others.
  candidates.sort((left, right) => right.priority - left.priority || right.index - left.index);
  const { name, ...columns }: ColumnMatch & { name?: number } = Object.fromEntries(
    candidates.map(({ field, index }) => [field, index]),
  );

  if (name === undefined || hasNameColumns(columns)) return columns;
  if (columns.firstName !== undefined) return { ...columns, lastName: name };
  if (columns.lastName !== undefined) return { ...columns, firstName: name };
  return { ...columns, fullName: name };
}

export function hasSeparateNameColumns(columns: ColumnMatch): boolean {
  return columns.firstName !== undefined && columns.lastName !== undefined;
}

export function hasNameColumns(columns: ColumnMatch): boolean {
  return (
    hasSeparateNameColumns(columns) || (columns.fullName ?? columns.reversedFullName) !== undefined
  );
}

export function isCompleteMatch(columns: ColumnMatch): boolean {
  return hasNameColumns(columns) && columns.birthDate !== undefined;
}

/** Gives the column at `columnIndex` to `field` alone. A null `field` ignores the column. */
export function assignColumn(
  columns: ColumnMatch,
  columnIndex: number,
  field: RosterField | null,
): ColumnMatch {
  const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}
