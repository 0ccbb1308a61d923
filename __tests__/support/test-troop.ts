import { createAdminFixtures } from './admin/fixtures';
import { TestDevice } from './test-device';

type TestUser = { id: string; email: string; displayName: string; customToken: string };

export async function signIn(device: TestDevice, { customToken, ...user }: TestUser) {
  await device.services.account.signInWithToken(customToken, user);
  await device.waitUntilSynced();
}

/** Returns a new device on which `user` is signed in, with every section downloaded. */
export async function createSignedInDevice(user: TestUser, overrides = {}) {
  const device = await TestDevice.create(overrides);
  await signIn(device, user);
  return device;
}

/** Returns the Admin SDK fixtures, and registers the teardown of them and of every device. */
export function setUpEmulatorTests() {
  const admin = createAdminFixtures();
  afterEach(() => TestDevice.disposeAll());
  afterAll(() => admin.close());
  return admin;
}

/** Creates a troop with two adults, two ranks and one youth, Amara Diallo, who is a Newcomer. */
export async function createTestTroop(admin: ReturnType<typeof createAdminFixtures>) {
  const coordinator = await admin.createUser({ displayName: 'Maya Chen' });
  const sectionId = await admin.createSection(coordinator, { name: '1st Lakeside Troop' });
  const leader = await admin.addMember(sectionId, { displayName: 'Sam Okafor' });
  const [newcomer, pathfinder] = await admin.addCatalog(sectionId, {
    Newcomer: ['Tie a bowline', 'Pitch a tent', 'Light a fire'],
    Pathfinder: ['Follow a bearing', 'Plan a day route'],
  });
  const youthId = await admin.addYouth(sectionId, {
    firstName: 'Amara',
    lastName: 'Diallo',
    startingRankId: newcomer.id,
  });
  /** Amara's record of "Tie a bowline". */
  const target = { youthId, requirementId: newcomer.requirementIds[0] };
  return { sectionId, coordinator, leader, newcomer, pathfinder, youthId, target };
}
