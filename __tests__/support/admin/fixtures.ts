import { randomBytes, randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createAdminApp } from '@/dev/servers/admin-app';
import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { getMembershipId } from '@/domain/documents';
import {
  encodeInviteCode,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_MS,
} from '@/domain/invite-code';
import { createDefaultReminderSetting } from '@/domain/reminders/reminder-setting';

import './retry-canceled-commits';
import {
  buildRank,
  buildRankChange,
  buildRequirement,
  buildRevision,
  buildYouth,
} from './section-documents';

export function generateInviteCode() {
  return encodeInviteCode(randomBytes(INVITE_CODE_LENGTH));
}

/**
 * Returns functions that write to the test emulators with the Admin SDK, bypassing the rules.
 * Times are given in epoch milliseconds. Call `close` in `afterAll`.
 */
export function createAdminFixtures(projectId = TEST_ENVIRONMENT.projectId) {
  const app = createAdminApp({ ...TEST_ENVIRONMENT, projectId });
  const firestore = getFirestore(app);
  const auth = getAuth(app);

  async function createUser({ displayName = 'Maya Chen' } = {}) {
    const id = randomUUID();
    const email = `${id}@trailmark.test`;
    await auth.createUser({ uid: id, email, emailVerified: true });
    await firestore
      .doc(`users/${id}`)
      .set({ authSubject: id, displayName, createdAt: Timestamp.now() });
    return { id, email, displayName, customToken: await auth.createCustomToken(id) };
  }

  /** `user` needs only `id` and `displayName`. */
  async function addMembership(
    sectionId,
    user,
    { role = 'leader', youthId = null, status = 'active', joinedAt = Date.now() } = {},
  ) {
    await firestore.doc(`memberships/${getMembershipId(sectionId, user.id)}`).set({
      sectionId,
      userId: user.id,
      role,
      youthId,
      status,
      displayName: user.displayName,
      joinedAt: Timestamp.fromMillis(joinedAt),
    });
  }

  /** Creates a user and their membership, and returns the user. */
  async function addMember(sectionId, { displayName = 'Sam Okafor', ...membership } = {}) {
    const user = await createUser({ displayName });
    await addMembership(sectionId, user, membership);
    return user;
  }

  /** Returns the id of a new section that `coordinator` coordinates. */
  async function createSection(
    coordinator,
    { name = '1st Lakeside Troop', type = 'troop', createdAt = Date.now() } = {},
  ) {
    const sectionId = randomUUID();
    await firestore
      .doc(`sections/${sectionId}`)
      .set({ name, type, createdBy: coordinator.id, createdAt: Timestamp.fromMillis(createdAt) });
    await addMembership(sectionId, coordinator, { role: 'coordinator', joinedAt: createdAt });
    return sectionId;
  }

  async function addSectionDocument(sectionId, collection, { syncedAt, ...fields }) {
    const id = randomUUID();
    await firestore.doc(`sections/${sectionId}/${collection}/${id}`).set({
      ...fields,
      syncedAt: syncedAt ? Timestamp.fromMillis(syncedAt) : FieldValue.serverTimestamp(),
    });
    return id;
  }

  /** Takes `{ rankName: [requirementTitle] }` and returns `[{ id, requirementIds }]` in order. */
  function addCatalog(sectionId, titlesByRankName) {
    return Promise.all(
      Object.entries(titlesByRankName).map(async ([name, titles], rankOrder) => {
        const rank = buildRank({ name, order: rankOrder });
        const rankId = await addSectionDocument(sectionId, 'ranks', rank);
        const requirements = titles.map((title, order) =>
          buildRequirement({ rankId, title, order }),
        );
        const requirementIds = await Promise.all(
          requirements.map((fields) => addSectionDocument(sectionId, 'requirements', fields)),
        );
        return { id: rankId, requirementIds };
      }),
    );
  }

  /** Returns the code. A `youthId` makes it a youth's code. */
  async function addInviteCode(sectionId, { createdAt = Date.now(), ...fields } = {}) {
    const code = generateInviteCode();
    await firestore.doc(`inviteCodes/${code}`).set({
      sectionId,
      role: fields.youthId ? 'youth' : 'leader',
      youthId: null,
      createdAt: Timestamp.fromMillis(createdAt),
      expiresAt: Timestamp.fromMillis(createdAt + INVITE_CODE_LIFETIME_MS),
      revoked: false,
      redeemedByUserId: null,
      ...fields,
    });
    return code;
  }

  return {
    firestore,
    auth,
    createUser,
    createSection,
    addMembership,
    addMember,
    addCatalog,
    addInviteCode,
    /** These three return the new document's id. `fields` overrides section-documents.ts. */
    addYouth: (sectionId, fields) => addSectionDocument(sectionId, 'youth', buildYouth(fields)),
    addRevision: (sectionId, fields) =>
      addSectionDocument(sectionId, 'progressRecords', buildRevision(fields)),
    addRankChange: (sectionId, fields) =>
      addSectionDocument(sectionId, 'rankChanges', buildRankChange(fields)),
    addFavorite: (sectionId, userId, youthId) =>
      firestore.doc(`users/${userId}/favorites/${youthId}`).set({ sectionId, youthId }),
    setReminderSetting: (sectionId, userId, fields = {}) =>
      firestore
        .doc(`users/${userId}/reminderSettings/${sectionId}`)
        .set({ ...createDefaultReminderSetting('UTC'), ...fields }),
    /** Returns undefined if the document does not exist. */
    readDocument: async (path) => (await firestore.doc(path).get()).data(),
    readMembership: async (sectionId, userId) =>
      (await firestore.doc(`memberships/${getMembershipId(sectionId, userId)}`).get()).data(),
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
