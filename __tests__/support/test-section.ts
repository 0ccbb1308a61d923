import { randomUUID } from 'node:crypto';

import type { Command } from '@/domain/commands/command';
import { addRanks } from '@/domain/commands/edit-catalog';
import { addYouth } from '@/domain/commands/edit-roster';
import { toIsoDate } from '@/domain/dates';
import { buildSectionView } from '@/domain/section-view';
import { getRecord } from '@/domain/youth-progress';
import { applyConfirmedWrites } from '@/services/storage/shards';

/** The date on which the clock of a `TestSection` starts. */
export const TODAY = '2027-01-11';

const SECTION = {
  id: 'section',
  name: '1st Lakeside Troop',
  type: 'troop',
  createdBy: 'C',
  createdAt: 0,
};

/** A and B are leaders, C is the coordinator and Y is a youth member. */
const MEMBERS = Object.entries({ A: 'leader', B: 'leader', C: 'coordinator', Y: 'youth' }).map(
  ([userId, role]) => ({
    id: `section_${userId}`,
    sectionId: SECTION.id,
    userId,
    role,
    youthId: null,
    status: 'active',
    displayName: `Member ${userId}`,
    joinedAt: 0,
  }),
);

const DEFAULT_CATALOG = {
  Newcomer: ['Knots', 'Tent', 'Fire'],
  Pathfinder: ['Compass'],
  Voyager: ['Hike'],
};

/** A section in memory, on which commands run without I/O. Each save advances `now` by 1 s. */
export class TestSection {
  now = new Date(`${TODAY}T19:00`).getTime();
  writes = [];

  constructor(
    titlesByRankName: Record<string, string[]> = DEFAULT_CATALOG,
    private readonly sectionFields = {},
  ) {
    const drafts = Object.entries(titlesByRankName).map(([name, requirementTitles]) => ({
      name,
      requirementTitles,
    }));
    this.save(addRanks(drafts));
  }

  getView(userId = 'C') {
    const listDocuments = (collection) =>
      applyConfirmedWrites(
        [],
        this.writes.filter((write) => write.collection === collection),
      );
    const listHistory = (collection, youthId) =>
      listDocuments(collection).filter((entry) => entry.youthId === youthId);
    return buildSectionView({
      section: { ...SECTION, ...this.sectionFields },
      membership: MEMBERS.find((member) => member.userId === userId),
      members: MEMBERS,
      favorites: listDocuments('favorites'),
      reminderSetting: null,
      youth: listDocuments('youth'),
      ranks: listDocuments('ranks'),
      requirements: listDocuments('requirements'),
      getHistory: (youthId) => ({
        revisions: listHistory('progressRecords', youthId),
        rankChanges: listHistory('rankChanges', youthId),
      }),
    });
  }

  /** Returns the writes of `command` without applying them, as on a device that is offline. */
  prepare(command: Command, userId = 'C') {
    this.now += 1_000;
    return command({
      view: this.getView(userId),
      now: this.now,
      today: toIsoDate(this.now),
      createId: randomUUID,
    });
  }

  receive(...writeLists) {
    this.writes.push(...writeLists.flat());
  }

  save(command: Command, userId = 'C') {
    const writes = this.prepare(command, userId);
    this.receive(writes);
    return writes;
  }

  /** Returns the id of a new youth, who starts in the first rank unless `fields` has a `rankId`. */
  addYouth(fields = {}) {
    const rankId = this.getView().catalog.activeRanks[0]?.id;
    const draft = {
      firstName: 'Amara',
      lastName: 'Diallo',
      birthDate: '2014-06-04',
      patrolName: '',
      rankId,
    };
    return this.save(addYouth([{ ...draft, ...fields }]))[0].id;
  }

  getRankId(name: string) {
    return this.getView().ranks.find((rank) => rank.name === name).id;
  }

  getRequirementId(title: string) {
    return this.getView().requirements.find((requirement) => requirement.title === title).id;
  }

  getProgress(youthId: string) {
    return this.getView().youthById.get(youthId);
  }

  getRecord({ youthId, requirementId }) {
    return getRecord(this.getProgress(youthId), requirementId);
  }
}
