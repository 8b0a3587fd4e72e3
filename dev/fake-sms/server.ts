import escapeHtml from 'escape-html';
import express from 'express';
import { z } from 'zod';
import { renderInboxPage, type InboxEntry } from '../inbox/inbox-page';
import { listenOnLoopback } from '../inbox/inbox-server';

const smsSchema = z.object({ to: z.e164(), text: z.string().min(1) });

type CapturedSms = z.infer<typeof smsSchema> & { receivedAt: Date };

function toInboxEntry({ to, text, receivedAt }: CapturedSms): InboxEntry {
  return { to, receivedAt, bodyHtml: escapeHtml(text) };
}

/** Starts an SMS gateway that keeps messages in memory instead of delivering them. */
export async function startFakeSms({ port }: { port: number }) {
  const messages: CapturedSms[] = [];
  const app = express();

  app.post('/messages', express.json(), (request, response) => {
    const result = smsSchema.safeParse(request.body);
    if (!result.success) {
      response.status(400).type('text').send(z.prettifyError(result.error));
      return;
    }
    messages.unshift({ ...result.data, receivedAt: new Date() });
    response.sendStatus(202);
  });
  app.get('/messages', (_request, response) => {
    response.json(messages.map(({ to, text }) => ({ to, text })));
  });
  app.get('/', (_request, response) => {
    response.send(renderInboxPage('SMS inbox', messages.map(toInboxEntry)));
  });

  const { url, close } = await listenOnLoopback(app, port);
  return { gatewayUrl: `${url}/messages`, inboxUrl: url, close };
}
