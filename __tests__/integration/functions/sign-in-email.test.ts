import { once } from 'node:events';

import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';

import { createAdminFixtures } from '@/__tests__/support/admin/fixtures';
import { LOOPBACK_HOST } from '@/dev/servers/environments';
import { createDatabase } from '@/functions/src/database';
import { handleRequestSignInCode } from '@/functions/src/sign-in/request-sign-in-code';

import { generateEmail } from './callable-environment';

jest.mock('firebase-functions/logger');

const fixtures = createAdminFixtures();
const database = createDatabase(fixtures.firestore);

const rejectingServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, callback) => callback(new Error(`No mailbox for ${address}`)),
});

beforeAll(async () => {
  const server = rejectingServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  process.env.SMTP_URL = `smtp://${LOOPBACK_HOST}:${server.address().port}`;
  process.env.MAIL_FROM = 'sign-in@trailmark.test';
});

afterAll(async () => {
  await new Promise((resolve) => rejectingServer.close(resolve));
  await fixtures.close();
});

function requestCode(email) {
  return handleRequestSignInCode({ email }, { database, auth: fixtures.auth, now: Date.now() });
}

test('a rejected message is reported and does not count toward the hourly limit', async () => {
  const email = generateEmail();

  for (let count = 0; count < 6; count++) {
    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'email_not_sent' });
  }
});

test('the log of a rejected message omits the address', async () => {
  await expect(requestCode(generateEmail())).rejects.toThrow();

  expect(logger.error).toHaveBeenLastCalledWith('SMTP delivery failed', {
    detail: expect.stringContaining('No mailbox for [email]'),
  });
});
