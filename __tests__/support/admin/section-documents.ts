/** Valid fields of the documents under `sections/{sectionId}/`, without `syncedAt`. */

import { randomUUID } from 'node:crypto';

import { toIsoDate } from '@/domain/dates';

export function buildYouth(fields = {}) {
  return {
    firstName: 'Noah',
    lastName: 'Tremblay',
    birthDate: `${new Date().getFullYear() - 12}-01-01`,
    startingRankId: randomUUID(),
    patrolName: '',
    archived: false,
    updatedAt: Date.now(),
    ...fields,
  };
}

export function buildRank(fields = {}) {
  return { name: 'Pathfinder', order: 0, archived: false, updatedAt: Date.now(), ...fields };
}

export function buildRequirement(fields = {}) {
  return {
    rankId: randomUUID(),
    title: 'Tie a bowline',
    order: 0,
    archived: false,
    updatedAt: Date.now(),
    ...fields,
  };
}

function buildHistoryEntry() {
  return {
    youthId: randomUUID(),
    authorId: randomUUID(),
    date: toIsoDate(Date.now()),
    undoneId: null,
    updatedAt: Date.now(),
  };
}

export function buildRevision(fields = {}) {
  return {
    ...buildHistoryEntry(),
    requirementId: randomUUID(),
    state: 'done',
    note: null,
    isCoordinatorOverride: false,
    recordGroupId: null,
    ...fields,
  };
}

export function buildRankChange(fields = {}) {
  return {
    ...buildHistoryEntry(),
    fromRankId: randomUUID(),
    toRankId: randomUUID(),
    changeType: 'promotion',
    note: '',
    ...fields,
  };
}
