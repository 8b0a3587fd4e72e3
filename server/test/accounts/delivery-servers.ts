import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { addCleanup } from '../support/cleanup.js';

async function waitForHost(server: Server): Promise<string> {
  await once(server, 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Captures mail, newest first, and refuses it while `isFailing` is set. */
export async function startSmtpServer() {
  const state = { isFailing: false, messages: [] as { to?: string; text: string; html: string }[] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(state.isFailing ? new Error(`Mailbox ${address} is unavailable`) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '', html }) => {
        state.messages.unshift({ to: envelope.rcptTo[0]?.address, text, html: html || '' });
        done();
      }, done);
    },
  });
  addCleanup(() => new Promise<void>((resolve) => server.close(resolve)));
  return Object.assign(state, {
    url: `smtp://${await waitForHost(server.listen(0, '127.0.0.1'))}`,
  });
}

/** Captures SMS, newest first, and answers 503 while `isFailing` is set. `/moved` redirects. */
export async function startSmsGateway() {
  const state = {
    isFailing: false,
    messages: [] as { to: string; text: string; authorization?: string }[],
  };
  const server = express()
    .post('/', express.json(), (request, response) => {
      const authorization = request.get('Authorization');
      if (!state.isFailing) state.messages.unshift({ ...request.body, authorization });
      response.sendStatus(state.isFailing ? 503 : 202);
    })
    .post('/moved', (_request, response) => response.redirect(307, '/'))
    .listen(0, '127.0.0.1');
  addCleanup(() => server.close().closeAllConnections());
  return Object.assign(state, { url: `http://${await waitForHost(server)}/` });
}
