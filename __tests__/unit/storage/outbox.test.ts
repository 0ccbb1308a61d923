import { MemoryStorage } from '@/__tests__/support/memory-storage';
import { Outbox } from '@/services/storage/outbox';
import { getOutboxPrefix } from '@/services/storage/storage-keys';

const FIRST_KEY = `${getOutboxPrefix('maya')}1`;

function createWrite(id, note = '') {
  const fields = { youthId: 'amara', note };
  return { operation: 'set', collection: 'progressRecords', sectionId: 'troop', id, fields };
}

async function listStoredIds(storage) {
  return (await Outbox.load(storage, 'maya')).listEntries().map(({ write }) => write.id);
}

test('saves are loaded in numeric order of sequence', async () => {
  const storage = new MemoryStorage();
  const outbox = await Outbox.load(storage, 'maya');
  const ids = Array.from({ length: 12 }, (_, index) => `revision-${index}`);
  for (const id of ids) await outbox.append([createWrite(id)]);
  const sortedValues = [...storage.values].sort();
  storage.values.clear();
  await storage.multiSet(sortedValues);

  expect(await listStoredIds(storage)).toEqual(ids);
});

test('removing one entry of a save keeps the others', async () => {
  const storage = new MemoryStorage();
  const outbox = await Outbox.load(storage, 'maya');
  await outbox.append([createWrite('a'), createWrite('b'), createWrite('c')]);

  await outbox.update([outbox.listEntries()[1]], () => null);

  expect(await listStoredIds(storage)).toEqual(['a', 'c']);
});

test('a save that Android could not read back is refused', async () => {
  const storage = new MemoryStorage();
  const outbox = await Outbox.load(storage, 'maya');
  const writes = Array.from({ length: 1_300 }, (_, index) =>
    createWrite(`${index}`, '结'.repeat(500)),
  );

  await expect(outbox.append(writes)).rejects.toMatchObject({ reason: 'save_too_large' });
  expect(storage.values.size).toBe(0);
});

describe.each([
  ['truncated', '[{"sequence":1,"sta'],
  [
    'without fields',
    JSON.stringify([
      { sequence: 1, state: 'pending', write: { ...createWrite('a'), fields: undefined } },
    ]),
  ],
])('a stored save that is %s', (_, damagedValue) => {
  async function loadDamagedOutbox() {
    const storage = new MemoryStorage();
    await storage.setItem(FIRST_KEY, damagedValue);
    return { storage, outbox: await Outbox.load(storage, 'maya') };
  }

  test('is reported', async () => {
    const { outbox } = await loadDamagedOutbox();

    expect(outbox.unreadableCount).toBe(1);
  });

  test('is not overwritten by the next save', async () => {
    const { storage, outbox } = await loadDamagedOutbox();

    await outbox.append([createWrite('b')]);

    expect(await storage.getItem(FIRST_KEY)).toBe(damagedValue);
  });
});
