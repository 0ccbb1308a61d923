import { getRequired, groupBy } from './collections';
import type { SectionType, Youth } from './documents';
import { PATROL_LABELS } from './labels';
import { compareText, foldText } from './text';
import type { YouthProgress } from './youth-progress';

export interface Patrol {
  /** The spelling that most members have. */
  name: string;
  youthIds: readonly string[];
}

function findCommonSpelling(members: readonly Pick<Youth, 'patrolName'>[]): string {
  const groups = [...groupBy(members, (youth) => youth.patrolName)];
  groups.sort(([, left], [, right]) => right.length - left.length);
  return groups[0]?.[0] ?? '';
}

/** Returns the patrols of `roster` by name. Names that differ in case or accents are one patrol. */
export function listPatrols(roster: readonly Pick<YouthProgress, 'youth'>[]): Patrol[] {
  const members = roster.map(({ youth }) => youth).filter((youth) => youth.patrolName !== '');
  return [...groupBy(members, (youth) => foldText(youth.patrolName)).values()]
    .map((group) => ({ name: findCommonSpelling(group), youthIds: group.map(({ id }) => id) }))
    .sort((left, right) => compareText(left.name, right.name));
}

/** Gives each of `rows` the spelling of its patrol in `patrols`, or else the most common one. */
export function unifyPatrolNames<Row extends Pick<Youth, 'patrolName'>>(
  rows: readonly Row[],
  patrols: readonly Patrol[],
): Row[] {
  const spellingByKey = new Map(
    [...groupBy(rows, (row) => foldText(row.patrolName))].map(([key, group]) => [
      key,
      findPatrol(patrols, key)?.name ?? findCommonSpelling(group),
    ]),
  );
  return rows.map((row) => ({
    ...row,
    patrolName: getRequired(spellingByKey, foldText(row.patrolName)),
  }));
}

export function findPatrol(patrols: readonly Patrol[], name: string): Patrol | undefined {
  return patrols.find((patrol) => foldText(patrol.name) === foldText(name.trim()));
}

/** Returns the patrols that match a partly typed name, or all of them once it names one. */
export function suggestPatrols(patrols: readonly Patrol[], text: string): readonly Patrol[] {
  if (findPatrol(patrols, text)) return patrols;
  return patrols.filter(({ name }) => foldText(name).includes(foldText(text.trim())));
}

/** Returns "Otters patrol". A name such as "Red Six", which has the word already, is unchanged. */
export function formatPatrolName(patrolName: string, sectionType: SectionType): string {
  const noun = PATROL_LABELS[sectionType].toLowerCase();
  const needsNoun = patrolName !== '' && !foldText(patrolName).split(' ').includes(noun);
  return needsNoun ? `${patrolName} ${noun}` : patrolName;
}
