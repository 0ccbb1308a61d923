import { addRanks } from '@/domain/commands/edit-catalog';
import { addYouth } from '@/domain/commands/edit-roster';
import { buildSectionView } from '@/domain/section-view';
import { STARTER_CATALOGS } from '@/domain/starter-catalogs';

export const TODAY = '2027-01-11';

/** An in-memory section that applies the writes of each command. */
export function createSectionFixture({
  ranks = STARTER_CATALOGS.troop,
  role = 'coordinator',
  type = 'troop',
  name = '3rd Riverside Troop',
} = {}) {
  const documents = {
    youth: [],
    ranks: [],
    requirements: [],
    progressRecords: [],
    rankChanges: [],
  };
  const membership = { userId: 'user-1', displayName: 'Sam', role: 'coordinator' };
  let idCount = 0;
  let now = Date.parse(`${TODAY}T12:00:00Z`);

  const getView = () =>
    buildSectionView({
      section: { id: 'section-1', name, type },
      membership: { ...membership, role },
      members: [membership],
      favorites: [],
      reminderSetting: null,
      youth: documents.youth,
      ranks: documents.ranks,
      requirements: documents.requirements,
      getHistory: (id) => ({
        revisions: documents.progressRecords.filter(({ youthId }) => youthId === id),
        rankChanges: documents.rankChanges.filter(({ youthId }) => youthId === id),
      }),
    });

  function runCommand(command) {
    const view = { ...getView(), membership };
    const writes = command({ view, now: now++, today: TODAY, createId: () => `id-${idCount++}` });
    for (const { collection, id, fields } of writes) {
      const storedDocument = documents[collection].find((document) => document.id === id);
      const otherDocuments = documents[collection].filter((document) => document.id !== id);
      documents[collection] = [...otherDocuments, { ...storedDocument, ...fields, id }];
    }
    return writes;
  }

  /** Returns the new ids. */
  function addYouthToRank(details, rankIndex = 0) {
    const rankId = getView().catalog.activeRanks[rankIndex].id;
    const defaults = {
      firstName: 'Amara',
      lastName: 'Diallo',
      birthDate: '2014-06-04',
      patrolName: '',
    };
    const drafts = details.map((youth) => ({ ...defaults, rankId, ...youth }));
    return runCommand(addYouth(drafts)).map(({ id }) => id);
  }

  function addRevision(youthId, requirementId, fields = {}) {
    documents.progressRecords.push({
      id: `id-${idCount++}`,
      youthId,
      requirementId,
      state: 'done',
      date: '2027-01-04',
      note: null,
      authorId: membership.userId,
      isCoordinatorOverride: false,
      recordGroupId: null,
      undoneId: null,
      updatedAt: now++,
      ...fields,
    });
  }

  runCommand(addRanks(ranks));
  return { getView, runCommand, addYouthToRank, addRevision };
}
