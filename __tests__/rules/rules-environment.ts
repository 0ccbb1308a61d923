import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { createAdminFixtures } from '@/__tests__/support/admin/fixtures';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '@/dev/servers/environments';

export const ADULTS = ['coordinator', 'leader', 'otherLeader'];
export const MEMBERS = [...ADULTS, 'youth', 'otherYouth'];
const ACTORS = [...MEMBERS, 'removedLeader', 'otherCoordinator', 'stranger', 'signedOut'];

/** Resolves to "allowed" or "denied". Any other error rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Writes as the app does to a collection under a section. */
export function writeDocument(client, documentPath, fields, options = {}) {
  return setDoc(doc(client, documentPath), { syncedAt: serverTimestamp(), ...fields }, options);
}

/** Registers hooks that create one section, with every one of `ACTORS`, in a project of its own. */
export function setUpRulesEnvironment() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const fixtures = createAdminFixtures(projectId);
  const userIds = Object.fromEntries(ACTORS.map((actor) => [actor, randomUUID()]));
  const clients = {};
  const ids = {};
  let environment;

  const toUser = (actor) => ({ id: userIds[actor], displayName: actor });

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: TEST_ENVIRONMENT.ports.firestore, rules },
    });
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userIds[actor]);
      clients[actor] = context.firestore();
    }

    ids.section = await fixtures.createSection(toUser('coordinator'));
    ids.otherSection = await fixtures.createSection(toUser('otherCoordinator'));
    ids.youth = await fixtures.addYouth(ids.section);
    ids.otherYouth = await fixtures.addYouth(ids.section);
    const addMembership = (actor, fields) =>
      fixtures.addMembership(ids.section, toUser(actor), fields);
    await addMembership('leader');
    await addMembership('otherLeader');
    await addMembership('removedLeader', { status: 'removed' });
    await addMembership('youth', { role: 'youth', youthId: ids.youth });
    await addMembership('otherYouth', { role: 'youth', youthId: ids.otherYouth });
  });

  afterAll(async () => {
    await environment.cleanup();
    await fixtures.close();
  });

  /** Runs `sendRequest(client, userId)` as each actor, and returns those that the rules allowed. */
  async function listAllowedActors(sendRequest) {
    const outcomes = await Promise.all(
      ACTORS.map((actor) => getOutcome(sendRequest(clients[actor], userIds[actor]))),
    );
    return ACTORS.filter((_, index) => outcomes[index] === 'allowed');
  }

  return {
    fixtures,
    clients,
    userIds,
    ids,
    listAllowedActors,
    createClient: (userId) => environment.authenticatedContext(userId).firestore(),
    getSectionPath: (collection, id = randomUUID()) =>
      `sections/${ids.section}/${collection}/${id}`,
  };
}
