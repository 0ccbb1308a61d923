import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createAdminFixtures } from '@/__tests__/support/admin/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { createDatabase } from '@/functions/src/database';
import { createFirestorePushSender } from '@/functions/src/reminders/firestore-push-sender';
import { requestReminderCheck } from '@/functions/src/reminders/request-reminder-check';
import { sendDueReminders } from '@/functions/src/reminders/send-due-reminders';

jest.mock('firebase-functions/logger');

const MIDNIGHT = Date.parse('2027-01-11T00:00Z');
const NOON = MIDNIGHT + 12 * HOUR_MS;
const RUN_INTERVAL_MS = 15 * MINUTE_MS;

// The job processes every schedule in a project, so each test has a project of its own.
let fixtures;
let database;
let sectionId;
let sentMessages;

beforeEach(async () => {
  fixtures = createAdminFixtures(`demo-reminders-${randomUUID().slice(0, 8)}`);
  database = createDatabase(fixtures.firestore);
  sectionId = await fixtures.createSection(buildUser(), { name: 'Otter Pack' });
  sentMessages = [];
});

afterEach(() => fixtures.close());

const buildUser = () => ({ id: randomUUID(), displayName: 'Sam Okafor' });

const recordingGateway = {
  async send(userId, title, body, data) {
    sentMessages.push({ userId, title, body, ...data });
  },
};

const runJob = (now, gateway = recordingGateway) => sendDueReminders({ database, gateway, now });
const listRecipientIds = () => sentMessages.map(({ userId }) => userId);
const readSchedule = (userId) => fixtures.readDocument(`reminderSchedules/${sectionId}_${userId}`);
const addRevision = (authorId, time, fields = {}) =>
  fixtures.addRevision(sectionId, { authorId, updatedAt: time, syncedAt: time, ...fields });

/** Writes the setting, then does what its trigger does in a deployed project. */
async function saveSetting(userId, fields = {}, settingSectionId = sectionId) {
  await fixtures.setReminderSetting(settingSectionId, userId, { intervalDays: 1, ...fields });
  await requestReminderCheck(database, settingSectionId, userId);
}

/** Adds a leader who joined 30 days before `NOON`, and returns their id. */
async function addLeader({ setting = {}, ...membership } = {}) {
  const user = buildUser();
  await fixtures.addMembership(sectionId, user, { joinedAt: NOON - 30 * DAY_MS, ...membership });
  await saveSetting(user.id, setting);
  return user.id;
}

test('acceptance 9: 25 hours without a record sends exactly one reminder that day', async () => {
  const userId = await addLeader({ setting: { intervalDays: 1 } });
  await addRevision(userId, NOON - 25 * HOUR_MS);

  for (let now = MIDNIGHT; now < MIDNIGHT + DAY_MS; now += RUN_INTERVAL_MS) await runJob(now);

  expect(sentMessages).toEqual([
    {
      userId,
      sectionId,
      localDate: '2027-01-11',
      title: 'Time to follow up',
      body: "You haven't recorded progress for Otter Pack in 1 day.",
    },
  ]);
});

describe('timing', () => {
  test('a leader who never recorded is reminded with the days since they joined', async () => {
    await addLeader();

    await runJob(NOON);

    expect(sentMessages).toMatchObject([{ body: expect.stringContaining('in 30 days.') }]);
  });

  test('an overdue leader is reminded again on the next day', async () => {
    await addLeader();

    for (const hourCount of [0, 1, 12, 20, 21]) await runJob(NOON + hourCount * HOUR_MS);

    expect(sentMessages.map(({ localDate }) => localDate)).toEqual(['2027-01-11', '2027-01-12']);
  });

  test("quiet hours and the date follow the leader's time zone", async () => {
    await addLeader({ setting: { timeZone: 'Pacific/Tongatapu' } });

    await runJob(Date.parse('2027-01-12T07:45+13:00'));
    expect(sentMessages).toEqual([]);

    await runJob(Date.parse('2027-01-12T08:00+13:00'));
    expect(sentMessages).toMatchObject([{ localDate: '2027-01-12' }]);
  });

  test('a shortened interval takes effect at the next run', async () => {
    const userId = await addLeader({ setting: { intervalDays: 60 } });
    await runJob(NOON);

    await saveSetting(userId, { intervalDays: 7 });
    await runJob(NOON + RUN_INTERVAL_MS);

    expect(listRecipientIds()).toEqual([userId]);
  });

  test('a change to the setting does not repeat the reminder of the day', async () => {
    const userId = await addLeader();
    await runJob(NOON);

    await saveSetting(userId, { intervalDays: 2 });
    await runJob(NOON + RUN_INTERVAL_MS);

    expect(sentMessages).toHaveLength(1);
  });

  test('a leader of two sections gets one reminder for each', async () => {
    const userId = await addLeader();
    const otherSectionId = await fixtures.createSection(
      { id: userId, displayName: 'Sam Okafor' },
      { createdAt: NOON - 2 * DAY_MS },
    );
    await saveSetting(userId, {}, otherSectionId);

    await runJob(NOON);

    expect(sentMessages.map((message) => message.sectionId).sort()).toEqual(
      [sectionId, otherSectionId].sort(),
    );
  });
});

describe('the last record', () => {
  const RECORDED_AT = NOON - HOUR_MS;

  test.each(['addRevision', 'addRankChange'])(
    'an entry from %s moves the schedule to one interval after it',
    async (fixtureName) => {
      const authorId = await addLeader();
      await fixtures[fixtureName](sectionId, { authorId, updatedAt: RECORDED_AT, syncedAt: NOON });

      await runJob(NOON);

      expect(sentMessages).toEqual([]);
      expect((await readSchedule(authorId)).nextReminderAt.toMillis()).toBe(RECORDED_AT + DAY_MS);
    },
  );

  test("another leader's record does not count", async () => {
    const userId = await addLeader();
    await addRevision(randomUUID(), RECORDED_AT);

    await runJob(NOON);

    expect(listRecipientIds()).toEqual([userId]);
  });

  test('undone records do not count, however many there are', async () => {
    const userId = await addLeader();
    await addRevision(userId, NOON - 3 * DAY_MS);
    for (let count = 0; count < 8; count++) {
      const undoneId = await addRevision(userId, RECORDED_AT);
      await addRevision(userId, RECORDED_AT + 1, { state: null, date: null, undoneId });
    }

    await runJob(NOON);

    expect(sentMessages).toMatchObject([{ body: expect.stringContaining('in 3 days.') }]);
  });

  test('records from a clock that ran ahead count from when they were synced', async () => {
    const userId = await addLeader();
    await addRevision(userId, NOON - 2 * DAY_MS);
    for (let count = 0; count < 6; count++) {
      await addRevision(userId, NOON + 365 * DAY_MS, { syncedAt: NOON - 9 * DAY_MS });
    }

    await runJob(NOON);

    expect(sentMessages).toMatchObject([{ body: expect.stringContaining('in 2 days.') }]);
  });
});

describe('who is not reminded', () => {
  test.each([
    ['a youth', { role: 'youth' }],
    ['a leader who turned reminders off', { setting: { enabled: false } }],
    ['a leader whose time zone is unknown', { setting: { timeZone: 'Mars/Olympus_Mons' } }],
  ])('%s gets nothing, and their schedule is not read again', async (_, fields) => {
    const userId = await addLeader(fields);

    await runJob(NOON);

    expect(sentMessages).toEqual([]);
    expect((await readSchedule(userId)).nextReminderAt).toBeNull();
  });

  test('a member who was removed after they were scheduled gets nothing', async () => {
    const userId = await addLeader();
    await database.memberships.doc(`${sectionId}_${userId}`).update({ status: 'removed' });

    await runJob(NOON);

    expect(sentMessages).toEqual([]);
  });

  test('a late trigger event does not schedule a removed member', async () => {
    const userId = await addLeader({ status: 'removed' });

    expect(await readSchedule(userId)).toBeUndefined();
  });
});

describe('runs', () => {
  function createFailingGateway(failingUserId) {
    return {
      send: (userId, ...content) =>
        userId === failingUserId
          ? Promise.reject(new Error('Send failed'))
          : recordingGateway.send(userId, ...content),
    };
  }

  test('concurrent runs send one reminder', async () => {
    await addLeader();

    await Promise.all([runJob(NOON), runJob(NOON + 1)]);

    expect(sentMessages).toHaveLength(1);
  });

  test('a run that starts during a send does not send again', async () => {
    await addLeader();
    const slowGateway = {
      async send(...message) {
        await runJob(NOON + MINUTE_MS);
        await recordingGateway.send(...message);
      },
    };

    await runJob(NOON, slowGateway);

    expect(sentMessages).toHaveLength(1);
  });

  test('one failure is logged and does not stop the others, on any page', async () => {
    const userIds = (await Promise.all(Array.from({ length: 55 }, () => addLeader()))).sort();
    const [failingUserId, ...otherUserIds] = userIds;

    await runJob(NOON, createFailingGateway(failingUserId));

    expect(listRecipientIds().sort()).toEqual(otherUserIds);
    expect(logger.error).toHaveBeenCalledWith(
      expect.stringContaining(failingUserId),
      new Error('Send failed'),
    );
  });

  test('the next run repeats a failed send', async () => {
    const userId = await addLeader();
    await runJob(NOON, createFailingGateway(userId));

    await runJob(NOON + RUN_INTERVAL_MS);

    expect(listRecipientIds()).toEqual([userId]);
  });

  test('a run reads nothing about a leader who is not due', async () => {
    await addLeader({ setting: { intervalDays: 60 } });
    await runJob(NOON);
    const runTransaction = jest.spyOn(fixtures.firestore, 'runTransaction');

    await runJob(NOON + DAY_MS);

    expect(runTransaction).not.toHaveBeenCalled();
  });
});

describe('the production sender', () => {
  test("writes the reminder to the user's notifications", async () => {
    const userId = await addLeader();

    await runJob(NOON, createFirestorePushSender(database));

    const path = `users/${userId}/notifications/${sectionId}_2027-01-11`;
    expect(await fixtures.readDocument(path)).toEqual({
      sectionId,
      localDate: '2027-01-11',
      title: 'Time to follow up',
      body: "You haven't recorded progress for Otter Pack in 30 days.",
      createdAt: expect.any(Timestamp),
      expiresAt: expect.any(Timestamp),
    });
  });

  test('ignores a second send for the same section and date', async () => {
    const sender = createFirestorePushSender(database);
    const data = { sectionId, localDate: '2027-01-11' };

    await sender.send('leader', 'Title', 'First', data);
    await sender.send('leader', 'Title', 'Second', data);

    const { docs } = await database.getNotifications('leader').get();
    expect(docs.map((snapshot) => snapshot.get('body'))).toEqual(['First']);
  });
});
