import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type Environment } from './environments';
import type { MailMessage } from './inbox-client';

async function parseMessage(stream: NodeJS.ReadableStream): Promise<Omit<MailMessage, 'to'>> {
  const { from, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { from: from?.address ?? '', subject, text, html };
}

/**
 * Starts an SMTP server that keeps messages in memory, and an HTTP inbox that lists them at
 * `/messages?to=<address>`. Both stop with the process.
 */
export async function startMailServer(
  { ports }: Environment,
  onMessage?: (message: MailMessage) => void,
): Promise<void> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream).then((content) => {
        for (const recipient of session.envelope.rcptTo) {
          const message = { ...content, to: recipient.address.toLowerCase() };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const address = searchParams.get('to')?.toLowerCase();
    response.writeHead(200, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(messages.filter((message) => message.to === address)));
  });

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(ports.inbox, LOOPBACK_HOST), 'listening');
}
