import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { startApiProcess } from '../../dev/child-process';
import { startFakeMail } from '../../dev/fake-mail/server';
import { startFakeSms } from '../../dev/fake-sms/server';
import { waitForUrl } from '../../dev/wait-for-url';
import { runSql } from './database';
import type { Stack } from './stack';

const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/vernimap_dev';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: 'dev/preview', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

async function servePreview(directory: string) {
  const server = express()
    .use(express.static(directory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}

async function startApi(env: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { exited, stop } = startApiProcess(
    { ...env, PORT: String(port), PUBLIC_URL: url },
    'ignore',
  );
  const exitController = new AbortController();
  void exited.then(() => exitController.abort('The API exited'));
  await waitForUrl(`${url}/health`, exitController.signal);
  return { url, stop };
}

/** Starts the real server on a database of its own, the fake mail and SMS, and the preview. */
export default async function startStack() {
  const databaseName = `vernimap_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'vernimap-preview-'));
  const preview = await servePreview(previewDirectory);
  const mail = await startFakeMail({ smtpPort: 0, inboxPort: 0, previewUrl: preview.url });
  const sms = await startFakeSms({ port: 0 });
  const [api] = await Promise.all([
    startApi({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mail.smtpUrl,
      SMS_GATEWAY_URL: sms.gatewayUrl,
    }),
    exportPreview(previewDirectory),
  ]);

  const stack: Stack = {
    apiUrl: api.url,
    previewUrl: preview.url,
    mailInboxUrl: mail.inboxUrl,
    smsInboxUrl: sms.inboxUrl,
    databaseUrl,
  };
  process.env.E2E_STACK = JSON.stringify(stack);

  return async function stopStack() {
    preview.server.close();
    await Promise.all([api.stop(), mail.close(), sms.close()]);
    await runSql(`drop database ${databaseName} with (force)`, [], getDatabaseUrl('postgres'));
    await rm(previewDirectory, { recursive: true });
  };
}
