import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton, renderApp } from '@/__tests__/support/render-app';
import { TestDevice } from '@/__tests__/support/test-device';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchSignInCode } from '@/dev/servers/inbox-client';
import { MINUTE_MS } from '@/domain/dates';
import { formatInviteCode } from '@/domain/invitation';

const admin = setUpEmulatorTests();

const createEmail = () => `${randomUUID()}@trailmark.test`;
const readEmailedCode = (email) => fetchSignInCode(TEST_ENVIRONMENT, email);

async function renderFreshInstall() {
  const device = await TestDevice.create();
  renderApp(device);
  return device;
}

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Sign in');
  await screen.findByLabelText('6-digit code');
}

async function signInByEmail(email) {
  await requestCode(email);
  await fillField('6-digit code', await readEmailedCode(email));
}

test('acceptance 1: a new account creates a troop, sees the empty list and is its coordinator', async () => {
  const device = await renderFreshInstall();
  await signInByEmail(createEmail());
  await fillField('Your name', 'Robin Achterberg');
  await pressButton('Continue');

  await pressButton('Create a section');
  await pressButton('Troop');
  await fillField('Section name', '1st Hillcrest Troop');
  await pressButton('Create section');

  expect(await screen.findByText('No youth yet — add the first one')).toBeOnTheScreen();
  expect(device.session.store.getMemberships()).toMatchObject([{ role: 'coordinator' }]);
});

test('a first sign-in with no signal says "Connect once to sign in" and keeps the address', async () => {
  const device = await TestDevice.create();
  device.goOffline();
  renderApp(device);

  await fillField('Email', 'robin@example.org');
  await pressButton('Sign in');

  expect(await screen.findByText('Connect once to sign in')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@example.org');
});

test('a wrong code is refused beside the field', async () => {
  const email = createEmail();
  await renderFreshInstall();
  await requestCode(email);
  const wrongCode = (await readEmailedCode(email)) === '000000' ? '111111' : '000000';

  await fillField('6-digit code', wrongCode);

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('a new code can be sent after the countdown, and signs in', async () => {
  const { email } = await admin.createUser();
  const device = await renderFreshInstall();
  await requestCode(email);

  device.clockOffsetMs = MINUTE_MS;
  await pressButton('Send a new code');
  await screen.findByText(/^New code sent/);
  await fillField('6-digit code', await readEmailedCode(email));

  expect(await screen.findByText('Start your trail')).toBeOnTheScreen();
});

test('a sign-in that Firebase ended is explained', async () => {
  const device = await createSignedInDevice(await admin.createUser());
  renderApp(device);

  await device.services.backend.signOut();

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('an invite link survives a restart and sign-in, and fills in the code', async () => {
  const { sectionId } = await createTestTroop(admin);
  const code = await admin.addInviteCode(sectionId);
  const { email } = await admin.createUser();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`trailmark://join/${code}`);
  const device = await renderFreshInstall();
  await screen.findByText(/^You have an invitation/);

  screen.unmount();
  await device.restartApp();
  renderApp(device);
  await signInByEmail(email);

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(formatInviteCode(code));
});

test('an invite link is offered only until it has been used', async () => {
  const { sectionId } = await createTestTroop(admin);
  const code = await admin.addInviteCode(sectionId);
  const device = await createSignedInDevice(await admin.createUser());
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`trailmark://join/${code}`);
  renderApp(device);

  await pressButton('Join section');

  expect(await screen.findByRole('tab', { name: 'Youth' })).toBeOnTheScreen();
  expect(device.storage.findKeysContaining(code)).toEqual([]);
});
