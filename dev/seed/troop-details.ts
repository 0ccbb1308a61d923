import { randomBytes, randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { getRequired } from '@/domain/collections';
import {
  encodeInviteCode,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_MS,
} from '@/domain/invite-code';

import type { Accounts } from './accounts';
import { addMembership, type SeededSection } from './add-section';
import { getCyclicItem, type SectionBuilder } from './section-builder';

interface TroopContext {
  builder: SectionBuilder;
  troop: SeededSection;
  accounts: Accounts;
}

function getRequirementId(troop: SeededSection, rankIndex: number, index: number): string {
  return getCyclicItem(getCyclicItem(troop.ranks, rankIndex).requirementIds, index);
}

export function addYouthMember({ builder, troop, accounts }: TroopContext): void {
  addMembership(builder, accounts.youth, {
    role: 'youth',
    youthId: getRequired(troop.youthIdByFirstName, 'Amara'),
    joinedAt: builder.getPastTimestamp(60),
  });
}

export function addFavorites({ builder, troop, accounts }: TroopContext): void {
  const favorites = [
    [accounts.coordinator, 'Amara'],
    [accounts.coordinator, 'Émile'],
    [accounts.leader, 'Isla'],
  ] as const;
  for (const [user, firstName] of favorites) {
    const youthId = getRequired(troop.youthIdByFirstName, firstName);
    const path = `users/${user.id}/favorites/${youthId}`;
    builder.documents.set(path, { sectionId: troop.id, youthId });
  }
}

/** Two leaders write a note on the same record, so the feed shows an earlier note. */
export function addNoteConflict({ builder, troop, accounts }: TroopContext): void {
  const sharedFields = {
    youthId: getRequired(troop.youthIdByFirstName, 'Mei'),
    requirementId: getRequirementId(troop, 1, 3),
    state: 'in_progress',
  } as const;
  builder.addRevision({
    ...sharedFields,
    authorId: accounts.coordinator.id,
    note: 'Mixed up the bearing and the back bearing.',
    updatedAt: builder.getPastTime(0, 50),
  });
  builder.addRevision({
    ...sharedFields,
    authorId: accounts.leader.id,
    note: 'Found two of the three markers. Nearly there.',
    updatedAt: builder.getPastTime(0, 35),
  });
}

export function addGroupRecord({ builder, troop, accounts }: TroopContext): void {
  const sharedFields = {
    requirementId: getRequirementId(troop, 0, 7),
    authorId: accounts.leader.id,
    note: 'River walk and litter pick.',
    recordGroupId: randomUUID(),
    updatedAt: builder.getPastTime(1, 1),
  };
  for (const firstName of ['Noor', 'Mateo', 'Freya']) {
    const youthId = getRequired(troop.youthIdByFirstName, firstName);
    builder.addRevision({ ...sharedFields, youthId });
  }
}

/** Adds an open leader code, an open youth code and an expired code, and returns them. */
export function addInviteCodes({ builder, troop }: TroopContext) {
  const addInviteCode = (daysAgo: number, youthId: string | null) => {
    const code = encodeInviteCode(randomBytes(INVITE_CODE_LENGTH));
    builder.documents.set(`inviteCodes/${code}`, {
      sectionId: troop.id,
      role: youthId ? 'youth' : 'leader',
      youthId,
      createdAt: builder.getPastTimestamp(daysAgo),
      expiresAt: Timestamp.fromMillis(builder.getPastTime(daysAgo) + INVITE_CODE_LIFETIME_MS),
      revoked: false,
      redeemedByUserId: null,
    });
    return code;
  };
  return {
    leader: addInviteCode(1, null),
    youth: addInviteCode(2, getRequired(troop.youthIdByFirstName, 'Noor')),
    expired: addInviteCode(8, null),
  };
}
