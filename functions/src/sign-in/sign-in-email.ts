import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of sign-in codes, such as Trailmark <sign-in@example.org>',
});

/** Shorter than the callable's timeout, so a stalled SMTP server is reported as such. */
const SMTP_TIMEOUT_MS = 15_000;

export async function sendSignInEmail(
  email: string,
  code: string,
  lifetimeMinutes: number,
): Promise<void> {
  const transport = createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: email,
    subject: `${code} is your Trailmark sign-in code`,
    text: [
      `Your Trailmark sign-in code is ${code}`,
      `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
      'If you did not ask for this code, you can ignore this email.',
    ].join('\n\n'),
  });
}
