import { randomUUID } from 'node:crypto';

import { generateInviteCode } from '@/__tests__/support/admin/fixtures';
import { callableInputSchemas } from '@/domain/callables';

import { getOutcome, setUpCallableEnvironment } from './callable-environment';

const { callSignedOut, createUser, createSection, addMember } = setUpCallableEnvironment();

const CALLABLE_NAMES = Object.keys(callableInputSchemas);
const PUBLIC_CALLABLE_NAMES = ['requestSignInCode', 'verifySignInCode'];

const actors = {};
let sectionId;
let target;

beforeAll(async () => {
  ({ sectionId, coordinator: actors.coordinator } = await createSection());
  target = await addMember(sectionId);
  actors.leader = await addMember(sectionId);
  actors.youth = await addMember(sectionId, { role: 'youth', youthId: randomUUID() });
  actors.removedLeader = await addMember(sectionId, { status: 'removed' });
  actors.otherCoordinator = (await createSection()).coordinator;
  actors.stranger = await createUser();
});

test.each(CALLABLE_NAMES.filter((name) => !PUBLIC_CALLABLE_NAMES.includes(name)))(
  '%s refuses a signed-out caller',
  async (name) => {
    expect(await getOutcome(callSignedOut(name, {}))).toBe('signed_out');
  },
);

test.each(CALLABLE_NAMES)('%s refuses a call without input', async (name) => {
  expect(await getOutcome(actors.coordinator.call(name, null))).toBe('invalid_input');
});

test.each([
  ['requestSignInCode', { email: 'a@example.org, b@example.org' }],
  ['verifySignInCode', { email: 'a@example.org', code: '12345' }],
  ['updateProfile', { displayName: '   ' }],
  ['updateProfile', { displayName: 'a'.repeat(61) }],
  ['createSection', { sectionId: randomUUID(), name: 'ab', type: 'troop' }],
  ['createSection', { sectionId: randomUUID(), name: 'Otters', type: 'colony' }],
  ['createSection', { sectionId: 'a_b', name: 'Otters', type: 'troop' }],
  ['createInviteCode', { sectionId: randomUUID(), code: 'OOOO0000', youthId: null }],
])('%s refuses the input %j', async (name, input) => {
  expect(await getOutcome(actors.coordinator.call(name, input))).toBe('invalid_input');
});

describe.each([
  ['renameSection', () => ({ sectionId, name: 'Otters' })],
  ['createInviteCode', () => ({ sectionId, code: generateInviteCode(), youthId: null })],
  ['removeMember', () => ({ sectionId, userId: target.id })],
  ['transferSection', () => ({ sectionId, userId: target.id })],
])('%s', (name, getInput) => {
  test.each([
    ['leader', 'not_coordinator'],
    ['youth', 'not_coordinator'],
    ['removedLeader', 'not_member'],
    ['otherCoordinator', 'not_member'],
    ['stranger', 'not_member'],
  ])('refuses %s with %s', async (actor, expectedReason) => {
    expect(await getOutcome(actors[actor].call(name, getInput()))).toBe(expectedReason);
  });
});
