import { ReorderingStorage } from './faulty-storage';
import { runSchedule } from './schedule';

const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);

test.each(SEEDS)('schedule %i loses nothing, duplicates nothing and converges', async (seed) => {
  expect(await runSchedule(seed)).toBeGreaterThan(0);
});

test('a seed always gives the same schedule', async () => {
  expect(await runSchedule(1)).toBe(await runSchedule(1));
});

test('the schedules catch a store that writes its shards last', async () => {
  const runAllSchedules = async () => {
    for (const seed of SEEDS) await runSchedule(seed, ReorderingStorage);
  };

  await expect(runAllSchedules()).rejects.toThrow(/is shown 0 times|the server differ/);
});
