import { parseArgs } from 'node:util';

import { runScript } from '@/dev/servers/script';

import { runSchedule } from './schedule';

const REPORT_INTERVAL = 1_000;

/** Usage: npm run test:soak -- [--first-seed 0] [--count 10000] */
runScript(async () => {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '0' },
      count: { type: 'string', default: '10000' },
    },
  });
  const firstSeed = Number(values['first-seed']);
  const scheduleCount = Number(values.count);
  if (!Number.isInteger(firstSeed) || !Number.isInteger(scheduleCount) || scheduleCount < 1) {
    console.error('--first-seed must be an integer, and --count a positive integer');
    return 2;
  }

  let failureCount = 0;
  let writeCount = 0;
  for (let index = 1; index <= scheduleCount; index += 1) {
    const seed = firstSeed + index - 1;
    try {
      writeCount += await runSchedule(seed);
    } catch (error) {
      failureCount += 1;
      console.error(
        `Seed ${seed} failed:`,
        scheduleCount === 1 ? error : error.message.split('\n')[0],
      );
    }
    if (index % REPORT_INTERVAL === 0 || index === scheduleCount) {
      console.log(`${index} schedules, ${writeCount} confirmed writes, ${failureCount} failed`);
    }
  }
  return failureCount === 0 ? 0 : 1;
});
