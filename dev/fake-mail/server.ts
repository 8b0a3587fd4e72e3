import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from '../inbox/inbox-page';
import { listenOnLoopback, LOOPBACK_HOST } from '../inbox/inbox-server';
import { toInboxEntry, type CapturedMail } from './message-view';

interface FakeMailOptions {
  smtpPort: number;
  inboxPort: number;
  /** Origin of the browser preview, in which the inbox opens sign-in links. */
  previewUrl: string;
}

async function startSmtpServer(port: number, onMail: (mail: CapturedMail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '', receivedAt: new Date() });
        }
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.error(`Fake mail: ${error.message}`));
  const socketServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  const address = socketServer.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_HOST}:${address.port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

/** Starts an SMTP server that keeps messages in memory, and an inbox that lists them. */
export async function startFakeMail({ smtpPort, inboxPort, previewUrl }: FakeMailOptions) {
  const messages: CapturedMail[] = [];
  const app = express();

  app.get('/messages', (_request, response) => {
    response.json(messages.map(({ to, subject, text }) => ({ to, subject, text })));
  });
  app.get('/', async (_request, response) => {
    const entries = await Promise.all(messages.map((mail) => toInboxEntry(mail, previewUrl)));
    response.send(renderInboxPage('Mail inbox', entries));
  });

  const smtp = await startSmtpServer(smtpPort, (mail) => messages.unshift(mail));
  const inbox = await listenOnLoopback(app, inboxPort);
  return {
    smtpUrl: smtp.url,
    inboxUrl: inbox.url,
    async close() {
      await Promise.all([smtp.close(), inbox.close()]);
    },
  };
}
