import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { generateInviteCode } from '@/__tests__/support/admin/fixtures';
import { DAY_MS } from '@/domain/dates';

import { getOutcome, setUpCallableEnvironment } from './callable-environment';

const { fixtures, createUser, createSection, addMember } = setUpCallableEnvironment();

let coordinator;
let sectionId;

beforeEach(async () => {
  ({ coordinator, sectionId } = await createSection());
});

const readCode = (code) => fixtures.readDocument(`inviteCodes/${code}`);
const redeemCode = (user, code) => getOutcome(user.call('redeemInviteCode', { code }));
const createCode = (code, youthId = null) =>
  coordinator.call('createInviteCode', { sectionId, code, youthId });

describe('createInviteCode', () => {
  test("stores a leader's code that lasts 7 days", async () => {
    const code = generateInviteCode();

    const result = await createCode(code);

    expect(await readCode(code)).toEqual({
      sectionId,
      role: 'leader',
      youthId: null,
      createdAt: Timestamp.fromMillis(result.expiresAt - 7 * DAY_MS),
      expiresAt: Timestamp.fromMillis(result.expiresAt),
      revoked: false,
      redeemedByUserId: null,
    });
  });

  test('stores the youth role for a code that names a youth', async () => {
    const youthId = await fixtures.addYouth(sectionId);

    const { code } = await createCode(generateInviteCode(), youthId);

    expect(await readCode(code)).toMatchObject({ role: 'youth', youthId });
  });

  test('a retry returns the same result', async () => {
    const result = await createCode(generateInviteCode());

    expect(await createCode(result.code)).toEqual(result);
  });

  test.each([
    ['is archived', () => fixtures.addYouth(sectionId, { archived: true })],
    ['belongs to another section', () => fixtures.addYouth(randomUUID())],
  ])('refuses a youth who %s', async (_, addYouth) => {
    const call = createCode(generateInviteCode(), await addYouth());

    expect(await getOutcome(call)).toBe('youth_unavailable');
  });

  test.each([
    ["another section's code", () => fixtures.addInviteCode(randomUUID())],
    ['a revoked code', () => fixtures.addInviteCode(sectionId, { revoked: true })],
  ])('does not overwrite %s', async (_, addCode) => {
    const code = await addCode();
    const storedCode = await readCode(code);

    expect(await getOutcome(createCode(code))).toBe('invite_code_collision');
    expect(await readCode(code)).toEqual(storedCode);
  });

  test('is rate-limited after 10 collisions', async () => {
    const code = await fixtures.addInviteCode(randomUUID());
    for (let count = 0; count < 10; count++) await getOutcome(createCode(code));

    expect(await getOutcome(createCode(generateInviteCode()))).toBe('rate_limited');
  });

  test('is rate-limited after 300 codes in a day', async () => {
    await fixtures.firestore
      .doc(`rateLimits/inviteCodeCreations_${coordinator.id}`)
      .set({ attemptTimes: Array(299).fill(Date.now()) });

    expect(await getOutcome(createCode(generateInviteCode()))).toBe('succeeded');
    expect(await getOutcome(createCode(generateInviteCode()))).toBe('rate_limited');
  });
});

describe('revokeInviteCode', () => {
  test('revokes the code, and a retry succeeds', async () => {
    const code = await fixtures.addInviteCode(sectionId);

    await coordinator.call('revokeInviteCode', { code });
    await coordinator.call('revokeInviteCode', { code });

    expect((await readCode(code)).revoked).toBe(true);
  });

  test('refuses a leader', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    const leader = await addMember(sectionId);

    expect(await getOutcome(leader.call('revokeInviteCode', { code }))).toBe('not_coordinator');
  });

  test.each([
    ['an unknown code', generateInviteCode],
    ["another section's code", () => fixtures.addInviteCode(randomUUID())],
  ])('refuses %s with not_coordinator', async (_, getCode) => {
    const call = coordinator.call('revokeInviteCode', { code: await getCode() });

    expect(await getOutcome(call)).toBe('not_coordinator');
  });
});

describe('redeemInviteCode', () => {
  let user;

  beforeEach(async () => {
    user = await createUser({ displayName: 'Priya Nair' });
  });

  test('admits a leader, ignoring case, spaces and hyphens', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();

    expect(await user.call('redeemInviteCode', { code: typedCode })).toEqual({ sectionId });
    expect(await fixtures.readMembership(sectionId, user.id)).toEqual({
      sectionId,
      userId: user.id,
      role: 'leader',
      youthId: null,
      status: 'active',
      displayName: 'Priya Nair',
      joinedAt: expect.any(Timestamp),
    });
  });

  test('takes the role and the youth from the code, not from the caller', async () => {
    const youthId = await fixtures.addYouth(sectionId);
    const code = await fixtures.addInviteCode(sectionId, { youthId });

    await user.call('redeemInviteCode', { code, role: 'leader', youthId: randomUUID() });

    expect(await fixtures.readMembership(sectionId, user.id)).toMatchObject({
      role: 'youth',
      youthId,
    });
  });

  test.each([
    ['an unknown code', generateInviteCode],
    ['a code with path separators', () => 'AB/CD/EF'],
    [
      'an expired code',
      () => fixtures.addInviteCode(sectionId, { createdAt: Date.now() - 8 * DAY_MS }),
    ],
    ['a revoked code', () => fixtures.addInviteCode(sectionId, { revoked: true })],
    ['a used code', () => fixtures.addInviteCode(sectionId, { redeemedByUserId: randomUUID() })],
    ['the code of a deleted section', () => fixtures.addInviteCode(randomUUID())],
    [
      'the code of a missing youth',
      () => fixtures.addInviteCode(sectionId, { youthId: randomUUID() }),
    ],
    [
      'the code of an archived youth',
      async () => {
        const youthId = await fixtures.addYouth(sectionId, { archived: true });
        return fixtures.addInviteCode(sectionId, { youthId });
      },
    ],
  ])('refuses %s', async (_, getCode) => {
    expect(await redeemCode(user, await getCode())).toBe('invalid_invite_code');
    expect(await fixtures.readMembership(sectionId, user.id)).toBeUndefined();
  });

  test('admits one of two people who redeem the same code at once', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    const users = [user, await createUser()];

    const outcomes = await Promise.all(users.map((redeemer) => redeemCode(redeemer, code)));

    const memberships = await Promise.all(
      users.map(({ id }) => fixtures.readMembership(sectionId, id)),
    );
    expect(outcomes.sort()).toEqual(['invalid_invite_code', 'succeeded']);
    expect(memberships.filter(Boolean)).toHaveLength(1);
  });

  test('refuses an existing member and leaves the code for someone else', async () => {
    const code = await fixtures.addInviteCode(sectionId);

    expect(await redeemCode(coordinator, code)).toBe('already_member');
    expect(await redeemCode(user, code)).toBe('succeeded');
  });

  test('a retry succeeds and keeps the membership unchanged', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    await redeemCode(user, code);
    const membership = await fixtures.readMembership(sectionId, user.id);

    expect(await redeemCode(user, code)).toBe('succeeded');
    expect(await fixtures.readMembership(sectionId, user.id)).toEqual(membership);
  });

  test("refuses a member's own code a day after they joined", async () => {
    await fixtures.addMembership(sectionId, user, { joinedAt: Date.now() - DAY_MS });
    const code = await fixtures.addInviteCode(sectionId, { redeemedByUserId: user.id });

    expect(await redeemCode(user, code)).toBe('already_member');
  });

  test('does not readmit a removed member with the code that they used', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    await redeemCode(user, code);
    await coordinator.call('removeMember', { sectionId, userId: user.id });

    expect(await redeemCode(user, code)).toBe('invalid_invite_code');
  });

  test('readmits a removed member with a new code and a new joinedAt', async () => {
    const joinedAt = Date.now() - DAY_MS;
    await fixtures.addMembership(sectionId, user, { status: 'removed', joinedAt });

    await redeemCode(user, await fixtures.addInviteCode(sectionId));

    const membership = await fixtures.readMembership(sectionId, user.id);
    expect(membership.status).toBe('active');
    expect(membership.joinedAt.toMillis()).toBeGreaterThan(joinedAt);
  });

  test('refuses even a valid code after 10 failed attempts', async () => {
    const code = await fixtures.addInviteCode(sectionId);
    for (let count = 0; count < 10; count++) await redeemCode(user, generateInviteCode());

    expect(await redeemCode(user, code)).toBe('rate_limited');
  });
});
