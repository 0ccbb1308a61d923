import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchMessages } from '@/dev/servers/inbox-client';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { idSchema } from '@/domain/fields';
import { hashEmail } from '@/functions/src/sign-in/hashes';

import { generateEmail, getOutcome, setUpCallableEnvironment } from './callable-environment';

const { fixtures, callSignedOut, signIn, requestCode, signInByEmail } = setUpCallableEnvironment();

const verifyCode = (email, code) => getOutcome(callSignedOut('verifySignInCode', { email, code }));
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getCodePath = (email) => `signInCodes/${hashEmail(email)}`;

function setEarlierAttempts(limitName, email, attemptCount, ageMs) {
  const attemptTimes = Array(attemptCount).fill(Date.now() - ageMs);
  return fixtures.firestore
    .doc(`rateLimits/${limitName}_${hashEmail(email)}`)
    .set({ attemptTimes });
}

describe('requestSignInCode', () => {
  test('stores neither the code nor the address', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const storedCode = await fixtures.readDocument(getCodePath(email));

    expect(Object.keys(storedCode).sort()).toEqual(['codeHash', 'expiresAt', 'salt']);
    expect(Object.values(storedCode)).not.toContain(code);
  });

  test('makes a code that lasts 10 minutes', async () => {
    const email = generateEmail();
    const startedAt = Date.now();
    await requestCode(email);

    const { expiresAt } = await fixtures.readDocument(getCodePath(email));

    const issuedAt = expiresAt.toMillis() - 10 * MINUTE_MS;
    expect(issuedAt).toBeGreaterThanOrEqual(startedAt);
    expect(issuedAt).toBeLessThanOrEqual(Date.now());
  });

  test('gives the same reply whether or not an account exists', async () => {
    const { email } = await fixtures.createUser();

    expect(await callSignedOut('requestSignInCode', { email })).toBeNull();
    expect(await callSignedOut('requestSignInCode', { email: generateEmail() })).toBeNull();
  });

  test('creates no account', async () => {
    const email = generateEmail();

    await requestCode(email);

    expect((await fixtures.auth.getUsers([{ email }])).users).toEqual([]);
  });

  test('sends 5 codes an hour to one address', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestCode(email);

    const outcome = await getOutcome(requestCode(email));

    expect(outcome).toBe('too_many_sign_in_codes');
    expect(await fetchMessages(TEST_ENVIRONMENT, email)).toHaveLength(5);
  });

  test('sends a code again after the hour', async () => {
    const email = generateEmail();
    await setEarlierAttempts('signInCodeRequests', email, 5, HOUR_MS);

    expect(await getOutcome(requestCode(email))).toBe('succeeded');
  });

  test('sends no code to an address that has no guess left', async () => {
    const email = generateEmail();
    await setEarlierAttempts('wrongSignInCodes', email, 10, HOUR_MS);

    expect(await getOutcome(requestCode(email))).toBe('too_many_wrong_codes');
  });
});

describe('verifySignInCode', () => {
  test('creates an account with a uuid and no name, and returns a token for it', async () => {
    const email = generateEmail();

    const result = await signInByEmail(email);

    const { id } = await signIn(result);
    expect(idSchema.safeParse(id).success).toBe(true);
    expect(result.user).toEqual({ id, email, displayName: '' });
    expect(await fixtures.readDocument(`users/${id}`)).toEqual({
      authSubject: id,
      displayName: '',
      createdAt: expect.any(Timestamp),
    });
  });

  test('finds an existing account whatever the case and spacing of the address', async () => {
    const { id, email, displayName } = await fixtures.createUser();
    const code = await requestCode(email);

    const input = { email: ` ${email.toUpperCase()} `, code };
    const { user } = await callSignedOut('verifySignInCode', input);

    expect(user).toEqual({ id, email, displayName });
  });

  test('accepts the right code after a wrong one', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toBe('wrong_sign_in_code');
    expect(await verifyCode(email, code)).toBe('succeeded');
  });

  test('accepts a code once, also from concurrent calls', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const outcomes = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(outcomes.sort()).toEqual(['succeeded', 'wrong_sign_in_code']);
  });

  test('refuses an expired code', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await fixtures.firestore.doc(getCodePath(email)).update({ expiresAt: Timestamp.now() });

    expect(await verifyCode(email, code)).toBe('wrong_sign_in_code');
  });

  test("refuses another address's code", async () => {
    const code = await requestCode(generateEmail());

    expect(await verifyCode(generateEmail(), code)).toBe('wrong_sign_in_code');
  });

  test('refuses the right code after 10 wrong guesses, even if a new code was sent', async () => {
    const email = generateEmail();
    const firstCode = await requestCode(email);
    for (let count = 0; count < 9; count++) await verifyCode(email, getWrongCode(firstCode));
    const code = await requestCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toBe('wrong_sign_in_code');
    expect(await verifyCode(email, code)).toBe('too_many_wrong_codes');
  });

  test('checks only one of two concurrent guesses when one guess is left', async () => {
    const email = generateEmail();
    const wrongCode = getWrongCode(await requestCode(email));
    await setEarlierAttempts('wrongSignInCodes', email, 9, HOUR_MS);

    const outcomes = await Promise.all([
      verifyCode(email, wrongCode),
      verifyCode(email, wrongCode),
    ]);

    expect(outcomes.sort()).toEqual(['too_many_wrong_codes', 'wrong_sign_in_code']);
  });

  test('forgets wrong guesses after a day', async () => {
    const email = generateEmail();
    await setEarlierAttempts('wrongSignInCodes', email, 10, DAY_MS);

    expect(await getOutcome(signInByEmail(email))).toBe('succeeded');
  });

  test('does not sign in to an account that claimed the address without verifying it', async () => {
    const email = generateEmail();
    await fixtures.auth.createUser({ uid: randomUUID(), email, emailVerified: false });

    expect(await getOutcome(signInByEmail(email))).toBe('server_error');
  });
});
