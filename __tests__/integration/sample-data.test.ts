import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { seedSampleData } from '@/dev/seed/seed-sample-data';
import '@/__tests__/support/admin/retry-canceled-commits';
import { createAdminApp } from '@/dev/servers/admin-app';
import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { buildCatalog } from '@/domain/catalog';
import { buildYouthProgress } from '@/domain/youth-progress';

const adminApp = createAdminApp(TEST_ENVIRONMENT);
const firestore = getFirestore(adminApp);
let sample;
let troopProgress;

async function readTroopCollection(name) {
  const snapshot = await firestore.collection(`sections/${sample.troop.id}/${name}`).get();
  return snapshot.docs.map((document) => ({
    ...document.data(),
    id: document.id,
    syncedAt: document.get('syncedAt').toMillis(),
  }));
}

function listFirstNames(predicate) {
  return troopProgress
    .filter(predicate)
    .map(({ youth }) => youth.firstName)
    .sort();
}

beforeAll(async () => {
  sample = await seedSampleData(adminApp);
  const [youth, ranks, requirements, revisions, rankChanges] = await Promise.all(
    ['youth', 'ranks', 'requirements', 'progressRecords', 'rankChanges'].map(readTroopCollection),
  );
  troopProgress = youth.map((member) => {
    const isOwnEntry = (entry) => entry.youthId === member.id;
    const history = {
      revisions: revisions.filter(isOwnEntry),
      rankChanges: rankChanges.filter(isOwnEntry),
    };
    return buildYouthProgress(member, history, buildCatalog(ranks, requirements));
  });
});

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(adminApp);
});

test('the sample troop has youth who are ready for promotion', () => {
  expect(listFirstNames((progress) => progress.canPromote)).toEqual(['Layla', 'Émile']);
});

test('the sample troop has a youth who finished the last rank', () => {
  expect(listFirstNames((progress) => progress.isFinished)).toEqual(['Søren']);
});

test('a second copy has its own accounts', async () => {
  const { accounts } = await seedSampleData(adminApp);

  expect(accounts.coordinator.email).not.toBe(sample.accounts.coordinator.email);
  expect(accounts.coordinator.id).not.toBe(sample.accounts.coordinator.id);
});
