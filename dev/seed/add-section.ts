import { randomUUID } from 'node:crypto';

import { toIsoDate } from '@/domain/dates';
import { getMembershipId, type Role, type SectionType, type UserProfile } from '@/domain/documents';
import { STARTER_CATALOGS } from '@/domain/starter-catalogs';

import type { Accounts } from './accounts';
import type { SampleSection, SampleYouth } from './sample-sections';
import { getCyclicItem, type SectionBuilder, type SeededRank } from './section-builder';
import { addYouthHistory, getStartingRankIndex } from './youth-history';

const SECTION_AGE_DAYS = 400;
const OVERDUE_LEADER_IDLE_DAYS = 21;
const FORMER_MEMBER_IDLE_DAYS = 40;

export interface SeededSection {
  id: string;
  name: string;
  ranks: SeededRank[];
  youthIdByFirstName: Map<string, string>;
}

export function addMembership(
  { documents, sectionId }: SectionBuilder,
  user: UserProfile,
  fields: { role: Role; youthId: string | null; joinedAt: object },
): void {
  documents.set(`memberships/${getMembershipId(sectionId, user.id)}`, {
    sectionId,
    userId: user.id,
    status: 'active',
    displayName: user.displayName,
    ...fields,
  });
}

function addCatalog(builder: SectionBuilder, type: SectionType): SeededRank[] {
  const sharedFields = { archived: false, updatedAt: builder.getPastTime(SECTION_AGE_DAYS) };
  return STARTER_CATALOGS[type].map(({ name, requirementTitles }, rankOrder) => {
    const rankId = builder.addDocument('ranks', { ...sharedFields, name, order: rankOrder });
    const requirementIds = requirementTitles.map((title, order) =>
      builder.addDocument('requirements', { ...sharedFields, rankId, title, order }),
    );
    return { id: rankId, requirementIds };
  });
}

function addAdults(builder: SectionBuilder, sample: SampleSection, accounts: Accounts): void {
  const joinedAt = builder.getPastTimestamp(SECTION_AGE_DAYS);
  for (const accountName of [sample.coordinator, ...sample.leaders]) {
    const user = accounts[accountName];
    const role = accountName === sample.coordinator ? 'coordinator' : 'leader';
    addMembership(builder, user, { role, youthId: null, joinedAt });
    builder.documents.set(`users/${user.id}/reminderSettings/${builder.sectionId}`, {
      intervalDays: 14,
      quietStart: '21:00',
      quietEnd: '08:00',
      enabled: true,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  }
}

/** Older records also have an author with no membership, who shows as a former member. */
function createAuthorLister(sample: SampleSection, accounts: Accounts) {
  const formerMemberId = randomUUID();
  return (daysAgo: number) => [
    ...[sample.coordinator, ...sample.leaders]
      .filter((name) => name !== 'overdueLeader' || daysAgo >= OVERDUE_LEADER_IDLE_DAYS)
      .map((name) => accounts[name].id),
    ...(daysAgo >= FORMER_MEMBER_IDLE_DAYS ? [formerMemberId] : []),
  ];
}

/** Adds a section with its adults, catalog, youth and history. */
export function addSection(
  builder: SectionBuilder,
  sample: SampleSection,
  accounts: Accounts,
): SeededSection {
  builder.documents.set(`sections/${builder.sectionId}`, {
    name: sample.name,
    type: sample.type,
    createdBy: accounts[sample.coordinator].id,
    createdAt: builder.getPastTimestamp(SECTION_AGE_DAYS),
  });
  addAdults(builder, sample, accounts);
  const ranks = addCatalog(builder, sample.type);
  const listAuthorIds = createAuthorLister(sample, accounts);

  const addYouth = (youth: SampleYouth, youthIndex: number) => {
    const [firstName, lastName, age, patrolName, rankIndex] = youth;
    const daysSinceBirthday = 20 + ((youthIndex * 53) % 320);
    const youthId = builder.addDocument('youth', {
      firstName,
      lastName,
      patrolName,
      birthDate: toIsoDate(builder.getPastTime(age * 365.25 + daysSinceBirthday)),
      startingRankId: getCyclicItem(ranks, getStartingRankIndex(rankIndex)).id,
      archived: sample.archivedYouth.includes(youth),
      updatedAt: builder.getPastTime(SECTION_AGE_DAYS),
    });
    addYouthHistory(builder, youth, { youthId, youthIndex, ranks, listAuthorIds });
    return [firstName, youthId] as const;
  };
  const youthIdByFirstName = new Map([...sample.youth, ...sample.archivedYouth].map(addYouth));

  return { id: builder.sectionId, name: sample.name, ranks, youthIdByFirstName };
}
