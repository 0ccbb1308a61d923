import { addYouth, editYouth } from '@/domain/commands/edit-roster';
import { recordProgress } from '@/domain/commands/record-progress';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';

import { SECTION_ID } from './simulated-server';
import { sleep } from './virtual-clock';
import { createYouthDraft, waitUntilSettled, World, YOUTH_LAST_NAME } from './world';

/** Declares a test that runs in virtual time. `youthId` is the first youth. */
function testInWorld(name, runTest) {
  test(name, () =>
    new World().run((world) => runTest(world, world.server.listDocuments('youth')[0].id)),
  );
}

function recordNote(youthId, note) {
  return (context) =>
    recordProgress({ youthId, requirementId: context.view.requirements[0].id }, { note })(context);
}

async function addNotes(device, noteCount) {
  const { youth } = await device.readView();
  for (let index = 0; index < noteCount; index += 1) {
    await device.save(recordNote(youth[index % youth.length].id, `Note ${index}`));
  }
}

async function countRevisions(device) {
  return (await device.readView()).allYouth.flatMap(({ history }) => history.revisions).length;
}

async function readYouth(device, youthId) {
  return (await device.readView()).youthById.get(youthId).youth;
}

describe('a creation whose acknowledgement is lost', () => {
  async function repeatCreationAfterEdit({ mayaPhone, mayaTablet, server }) {
    mayaPhone.link.losesNextAcknowledgement = true;
    mayaTablet.clockOffsetMs = -DAY_MS;
    const draft = createYouthDraft('Mei', server.listDocuments('ranks')[0].id);
    const [{ id }] = await mayaPhone.save(addYouth([draft]));
    await waitUntilSettled();
    await mayaTablet.save(editYouth(id, { patrolName: 'Otters' }));
    await waitUntilSettled();
    mayaPhone.setLinkState('up');
    await waitUntilSettled();
    return id;
  }

  testInWorld('does not erase an edit from a device with a slow clock', async (world) => {
    const youthId = await repeatCreationAfterEdit(world);

    expect(world.server.findDocument('youth', youthId).patrolName).toBe('Otters');
  });

  testInWorld('is not left as failed', async (world) => {
    await repeatCreationAfterEdit(world);

    expect(world.mayaPhone.listOutboxEntries()).toEqual([]);
  });
});

describe('an edit that was refused', () => {
  async function refuseEdit(world, command) {
    world.mayaPhone.setLinkState('down');
    await world.mayaPhone.save(command);
    world.transferSection();
    world.mayaPhone.setLinkState('up');
    await waitUntilSettled();
    world.transferSection();
    await waitUntilSettled();
  }

  testInWorld('is retried without the fields that were edited later', async (world, youthId) => {
    const { mayaPhone, server } = world;
    await refuseEdit(world, editYouth(youthId, { firstName: 'Ama', patrolName: 'Foxes' }));
    await mayaPhone.save(editYouth(youthId, { patrolName: 'Otters' }));
    await waitUntilSettled();

    await mayaPhone.session.store.retryEntries(mayaPhone.listOutboxEntries());
    await waitUntilSettled();

    expect(server.findDocument('youth', youthId)).toMatchObject({
      firstName: 'Ama',
      patrolName: 'Otters',
    });
  });

  testInWorld('leaves the outbox when a later edit replaces all of it', async (world, youthId) => {
    await refuseEdit(world, editYouth(youthId, { patrolName: 'Foxes' }));

    await world.mayaPhone.save(editYouth(youthId, { patrolName: 'Otters' }));
    await waitUntilSettled();

    expect(world.mayaPhone.listOutboxEntries()).toEqual([]);
  });

  testInWorld('after a restart does not hide another device’s edit', async (world, youthId) => {
    const { mayaPhone, samPhone, server } = world;
    mayaPhone.setLinkState('down');
    await mayaPhone.save(editYouth(youthId, { patrolName: 'Foxes' }));
    world.transferSection();
    await waitUntilSettled();
    await samPhone.save(editYouth(youthId, { firstName: 'Ama' }));
    await waitUntilSettled();
    await samPhone.save(editYouth(server.listDocuments('youth')[1].id, { firstName: 'Benji' }));
    await waitUntilSettled();
    mayaPhone.link.isUploadBlocked = true;
    mayaPhone.setLinkState('up');
    await waitUntilSettled();

    mayaPhone.killApp();
    mayaPhone.link.isUploadBlocked = false;
    await mayaPhone.startApp();
    await waitUntilSettled();

    expect((await readYouth(mayaPhone, youthId)).firstName).toBe('Ama');
  });
});

testInWorld(
  'a purged edit that is still in flight does not hide its youth for good',
  async (world, youthId) => {
    const { mayaPhone, server } = world;
    await mayaPhone.save(editYouth(server.listDocuments('youth')[1].id, { firstName: 'Benji' }));
    await waitUntilSettled();
    mayaPhone.link.isUploadBlocked = true;
    await mayaPhone.save(editYouth(youthId, { patrolName: 'Foxes' }));
    world.addMember('maya', 'coordinator');
    await waitUntilSettled();

    await mayaPhone.restartApp();
    await waitUntilSettled();

    expect((await mayaPhone.readView()).youthById.has(youthId)).toBe(true);
  },
);

testInWorld('a slowly stored snapshot never replaces a later edit', async (world, youthId) => {
  const { mayaPhone, mayaTablet } = world;
  mayaPhone.disk.getLatencyMs = () => 1_000;
  for (const firstName of ['A', 'B', 'C', 'D']) {
    await mayaTablet.save(editYouth(youthId, { firstName }));
    await sleep(100);
  }
  await mayaPhone.save(editYouth(youthId, { patrolName: 'Otters' }));

  const patrolNames = new Set();
  for (let elapsedMs = 0; elapsedMs < MINUTE_MS; elapsedMs += 500) {
    patrolNames.add((await readYouth(mayaPhone, youthId)).patrolName);
    await sleep(500);
  }

  expect([...patrolNames]).toEqual(['Otters']);
});

describe('on a full disk', () => {
  testInWorld('a save is refused and not shown', async ({ samPhone }, youthId) => {
    samPhone.disk.remainingWriteCount = 0;

    const save = samPhone.save(recordNote(youthId, 'Tied it twice'));

    await expect(save).rejects.toMatchObject({ reason: 'storage_failed' });
    expect(await countRevisions(samPhone)).toBe(0);
  });

  testInWorld('a removed member still loses the section', async (world, youthId) => {
    const { samPhone } = world;
    samPhone.setLinkState('down');
    await samPhone.save(recordNote(youthId, 'Tied it twice'));
    const { queryCache, queries } = samPhone.session;
    await queryCache.client.fetchQuery(queries.getYouthRows(SECTION_ID));
    await waitUntilSettled();
    samPhone.disk.remainingWriteCount = 0;

    world.removeMember('sam');
    samPhone.setLinkState('up');
    await waitUntilSettled();

    expect(samPhone.session.store.getMemberships()).toEqual([]);
    expect(samPhone.disk.findKeysContaining(YOUTH_LAST_NAME)).toEqual([]);
  });
});

describe.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a purge that is killed after %i writes',
  (writeCount) => {
    testInWorld('never opens a part of the section', async (world) => {
      const { samPhone } = world;
      await addNotes(samPhone, 3);
      await waitUntilSettled();
      samPhone.disk.writeCountUntilKill = writeCount;
      world.removeMember('sam');
      await waitUntilSettled();

      samPhone.setLinkState('down');
      await samPhone.restartApp();

      const revisionCount = (await samPhone.readView()) && (await countRevisions(samPhone));
      expect([null, 3]).toContain(revisionCount);
    });
  },
);

describe('a first download', () => {
  const REVISION_COUNT = 40;

  async function startFirstDownload({ mayaPhone, samPhone }, msPerDocument) {
    await addNotes(mayaPhone, REVISION_COUNT);
    await waitUntilSettled();
    samPhone.killApp();
    samPhone.disk.values.clear();
    samPhone.link.msPerDocument = msPerDocument;
    await samPhone.startApp();
  }

  async function readProgress(device) {
    const { store } = device.session;
    return store.getMemberships() ? (await store.readSection(SECTION_ID)).downloadProgress : 0;
  }

  async function waitForHalfOfDownload(device) {
    while ((await readProgress(device)) < 0.5) await sleep(10);
  }

  testInWorld(
    'finishes after a reconnection on a link where a page takes minutes',
    async (world) => {
      await startFirstDownload(world, 40_000);
      await sleep(5 * MINUTE_MS);

      world.samPhone.session.sync.reconnect();
      await sleep(DAY_MS);

      expect(await countRevisions(world.samPhone)).toBe(REVISION_COUNT);
    },
  );

  testInWorld('reports progress within the revisions', async (world) => {
    await startFirstDownload(world, 100);

    const values = new Set([0]);
    while (!values.has(1)) {
      values.add(await readProgress(world.samPhone));
      await sleep(50);
    }

    expect([...values].filter((value) => value > 0.3 && value < 1)).toHaveLength(3);
  });

  testInWorld('continues after its last stored page when the app restarts', async (world) => {
    await startFirstDownload(world, 100);
    await waitForHalfOfDownload(world.samPhone);

    world.samPhone.setLinkState('down');
    await world.samPhone.restartApp();

    expect(await readProgress(world.samPhone)).toBeGreaterThanOrEqual(0.5);
  });

  testInWorld('includes a revision that is committed behind a stored page', async (world) => {
    const { mayaPhone, samPhone, server } = world;
    await startFirstDownload(world, 100);
    await waitForHalfOfDownload(samPhone);
    samPhone.setLinkState('down');
    const youthIds = server
      .listDocuments('youth')
      .map(({ id }) => id)
      .sort();
    await mayaPhone.save(recordNote(youthIds[0], 'Behind the page'));
    await waitUntilSettled();
    await mayaPhone.save(recordNote(youthIds.at(-1), 'An hour later, on the last page'));
    await waitUntilSettled();

    samPhone.setLinkState('up');
    await waitUntilSettled();

    expect(await countRevisions(samPhone)).toBe(REVISION_COUNT + 2);
  });
});
