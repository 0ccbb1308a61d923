import { LOOPBACK_HOST, type Environment } from './environments';

export interface MailMessage {
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Returns the messages sent to `address`, oldest first. */
export async function fetchMessages(
  environment: Environment,
  address: string,
): Promise<MailMessage[]> {
  const inboxUrl = `http://${LOOPBACK_HOST}:${environment.ports.inbox}`;
  const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(address)}`);
  return (await response.json()) as MailMessage[];
}

export function extractSignInCode(message: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

/** Returns the code in the last message sent to `address`. */
export async function fetchSignInCode(environment: Environment, address: string): Promise<string> {
  const message = (await fetchMessages(environment, address)).at(-1);
  const code = message && extractSignInCode(message);
  if (!code) throw new Error(`The inbox holds no sign-in code for address ${address}.`);
  return code;
}
