import { randomUUID } from 'node:crypto';

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { ACCOUNT_NAMES, getAccountEmail, SAMPLE_ACCOUNTS, type Accounts } from './accounts';
import { addSection } from './add-section';
import { SAMPLE_CREW, SAMPLE_PACK, SAMPLE_TROOP } from './sample-sections';
import { SectionBuilder, type SeedDocuments } from './section-builder';
import {
  addFavorites,
  addGroupRecord,
  addInviteCodes,
  addNoteConflict,
  addYouthMember,
} from './troop-details';

function createAccounts(copyId: string): Accounts {
  const entries = ACCOUNT_NAMES.map((name) => {
    const { displayName } = SAMPLE_ACCOUNTS[name];
    return [name, { id: randomUUID(), email: getAccountEmail(name, copyId), displayName }];
  });
  return Object.fromEntries(entries) as Accounts;
}

/**
 * Writes an independent copy of the sample troop, pack and crew, with new ids and accounts.
 * `copyId` is part of each account's e-mail address and must not have been used before.
 */
export async function seedSampleData(adminApp: App, copyId = randomUUID().slice(0, 8)) {
  const now = Date.now();
  const accounts = createAccounts(copyId);
  const documents: SeedDocuments = new Map();
  for (const { id, displayName } of Object.values(accounts)) {
    const createdAt = Timestamp.fromMillis(now);
    documents.set(`users/${id}`, { authSubject: id, displayName, createdAt });
  }

  const pack = addSection(new SectionBuilder(documents, now), SAMPLE_PACK, accounts);
  const crew = addSection(new SectionBuilder(documents, now), SAMPLE_CREW, accounts);
  const builder = new SectionBuilder(documents, now);
  const troop = addSection(builder, SAMPLE_TROOP, accounts);
  const troopContext = { builder, troop, accounts };
  addYouthMember(troopContext);
  addFavorites(troopContext);
  addNoteConflict(troopContext);
  addGroupRecord(troopContext);
  const inviteCodes = addInviteCodes(troopContext);

  const firestore = getFirestore(adminApp);
  const batch = firestore.batch();
  documents.forEach((fields, path) => batch.create(firestore.doc(path), fields));
  await batch.commit();
  await getAuth(adminApp).importUsers(
    Object.values(accounts).map(({ id, email }) => ({ uid: id, email, emailVerified: true })),
  );

  return { accounts, troop, pack, crew, inviteCodes };
}

export type SampleData = Awaited<ReturnType<typeof seedSampleData>>;
