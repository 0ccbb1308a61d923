import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { getSectionPrefix } from '@/services/storage/storage-keys';

import type { ProcessStorage } from './faulty-storage';
import {
  assertDeviceMatchesServer,
  assertNoEditIsOverwritten,
  assertNoSaveIsDuplicated,
  assertNoSaveIsLost,
  assertOutboxIsSettled,
  assertOwnSavesAreVisible,
} from './invariants';
import { Ledger } from './ledger';
import { createRandomCommand } from './random-commands';
import type { SimulatedDevice } from './simulated-device';
import { SECTION_ID } from './simulated-server';
import { sleep } from './virtual-clock';
import { waitUntilSettled, World } from './world';

const STEP_COUNT = 120;
const STEP_DELAYS_MS = [0, 5, 20, 100, 2_000, 20_000, 10 * MINUTE_MS];
/** Within the five minutes by which a pull overlaps its cursor. */
const MAX_COMMIT_DELAY_MS = 4 * MINUTE_MS;

interface StepContext {
  world: World;
  ledger: Ledger;
  device: SimulatedDevice;
}

function listFailedEntries(device: SimulatedDevice) {
  return device.listOutboxEntries().filter(({ state }) => state === 'failed');
}

/** Retry and Discard show a storage error to the user and change nothing else. */
function ignoreFullDisk(error: Error): void {
  if (!error.message.includes('disk is full')) throw error;
}

function retryFailedEntries({ world, device }: StepContext) {
  const entries = listFailedEntries(device).filter(() => world.random.getBoolean(0.7));
  return device.runInApp(({ store }) => store.retryEntries(entries).catch(ignoreFullDisk));
}

function discardFailedEntries({ ledger, device }: StepContext) {
  const entries = listFailedEntries(device);
  for (const { write } of entries) ledger.markDiscarded(device, write);
  return device.runInApp(({ store }) => store.discardEntries(entries).catch(ignoreFullDisk));
}

function damageStoredValue({ world, ledger, device }: StepContext): void {
  const prefix = getSectionPrefix(device.userId, SECTION_ID);
  const keys = [...device.disk.values.keys()].filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return;
  device.killApp();
  device.disk.values.set(world.random.pickItem(keys), '[{"id":"trunc');
  for (const entry of ledger.listDeviceEntries(device)) entry.mayBeDamaged = true;
}

function toggleLeaderMembership({ world }: StepContext): void {
  const leaderId = world.getLeaderId();
  if (world.server.findMembership(leaderId).status === 'active') world.removeMember(leaderId);
  else world.addMember(leaderId);
}

function clearFaults({ world, device }: StepContext): void {
  device.disk.remainingWriteCount = Infinity;
  if (device.link.state !== 'up') device.setLinkState('up', world.random.getBoolean());
}

/** The persisted youth rows hold names, so a purge must reach them too. */
function openYouthList({ device }: StepContext): void {
  const { session } = device;
  void session?.queryCache.client.prefetchQuery(session.queries.getYouthRows(SECTION_ID));
}

const WEIGHTED_STEPS: [weight: number, runStep: (context: StepContext) => unknown][] = [
  [45, ({ world, ledger, device }) => ledger.save(device, createRandomCommand(world.random))],
  [12, clearFaults],
  [4, ({ world, device }) => device.setLinkState('down', world.random.getBoolean())],
  [2, ({ device }) => device.setLinkState('dead', false)],
  [4, ({ device }) => (device.link.losesNextAcknowledgement = true)],
  [3, ({ world, device }) => (device.disk.remainingWriteCount = world.random.getInteger(8))],
  [8, ({ world, device }) => (device.disk.writeCountUntilKill = world.random.getInteger(8))],
  [2, ({ device }) => device.killApp()],
  [
    2,
    ({ world, device }) =>
      (device.clockOffsetMs = world.random.getInteger(6 * DAY_MS) - 3 * DAY_MS),
  ],
  [2, ({ device }) => device.session?.sync.reconnect()],
  [2, openYouthList],
  [3, ({ world }) => world.transferSection()],
  [2, toggleLeaderMembership],
  [4, retryFailedEntries],
  [1, discardFailedEntries],
  [1, damageStoredValue],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, runStep]) => Array(weight).fill(runStep));

function randomizeLatencies({ random, clock }: World, { disk, link }: SimulatedDevice): void {
  const maxDiskLatencyMs = random.pickItem([1, 10, 200]);
  disk.getLatencyMs = () => random.getInteger(maxDiskLatencyMs);
  link.getLatencyMs = () => 1 + random.getInteger(random.pickItem([10, 100, 1_000]));
  link.getRequestTime = () =>
    clock.now - random.getInteger(random.pickItem([1, MAX_COMMIT_DELAY_MS]));
}

/** Steps overlap: none waits for the one before it. */
async function runSteps(world: World, ledger: Ledger): Promise<void> {
  const { random, devices } = world;
  const results = [];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    await device.startApp();
    await assertOwnSavesAreVisible(world, ledger, device);
    results.push(Promise.allSettled([random.pickItem(STEPS)({ world, ledger, device })]));
    await sleep(1 + random.pickItem(STEP_DELAYS_MS));
  }
  const failure = (await Promise.all(results)).flat().find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** The devices are not told that the faults have ended: their own timers must recover. */
async function recoverAndCheck(world: World, ledger: Ledger): Promise<void> {
  for (const device of world.devices) {
    Object.assign(device.disk, { remainingWriteCount: Infinity, writeCountUntilKill: Infinity });
    device.link.losesNextAcknowledgement = false;
    if (device.link.state !== 'up') device.setLinkState('up', false);
    await device.startApp();
  }
  await waitUntilSettled();
  assertNoSaveIsLost(world, ledger);
  assertNoSaveIsDuplicated(world, ledger);
  assertNoEditIsOverwritten(world, ledger);

  for (const device of world.devices) {
    assertOutboxIsSettled(world, device);
    await discardFailedEntries({ world, ledger, device });
    await assertDeviceMatchesServer(world, device);
    device.setLinkState('down');
    await device.restartApp();
    await assertDeviceMatchesServer(world, device);
  }
}

/** Runs the schedule that `seed` determines, and returns its number of confirmed writes. */
export function runSchedule(seed: number, Storage?: typeof ProcessStorage): Promise<number> {
  return new World(seed, Storage).run(async (world) => {
    const ledger = new Ledger();
    for (const device of world.devices) randomizeLatencies(world, device);
    await runSteps(world, ledger);
    await recoverAndCheck(world, ledger);
    return ledger.entries.filter(({ isConfirmed }) => isConfirmed).length;
  });
}
