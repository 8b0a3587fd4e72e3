// `npm run dev`: the API, fake mail and SMS, Metro for the phone, and the browser preview.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { startApiProcess, startNodeProcess } from './child-process';
import { startFakeMail } from './fake-mail/server';
import { startFakeSms } from './fake-sms/server';
import { waitForUrl } from './wait-for-url';

const PORTS = { api: 4000, mailInbox: 4001, sms: 4002, smtp: 4025, metro: 8081, preview: 8082 };
const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that has it, perhaps another npm run dev.`,
    );
  });
  await once(server.close(), 'close');
}

async function assertPrerequisites(): Promise<void> {
  if (Number.parseInt(process.versions.node, 10) < 24) {
    throw new Error(`Node ${process.versions.node} is too old. Use Node 24.`);
  }
  if (!existsSync('server/node_modules')) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  await Promise.all(Object.values(PORTS).map(assertPortIsFree));
}

/** The address at which a phone on the same network reaches this machine. */
function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

function startExpo(projectDirectory: string, args: string[]) {
  return startNodeProcess([require.resolve('expo/bin/cli'), 'start', ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Metro compiles on the first request, so this lets it work while the database is being seeded. */
async function requestPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  if (bundlePath) await fetch(new URL(bundlePath, PREVIEW_URL));
}

function printAddresses(lanHost: string): void {
  console.log(`
Vernimap is running. Ctrl-C stops it.

  Preview in a browser   ${PREVIEW_URL}
  Metro, for a phone     http://${lanHost}:${PORTS.metro}
  API                    http://localhost:${PORTS.api}
  Mail inbox             http://localhost:${PORTS.mailInbox}
  SMS inbox              http://localhost:${PORTS.sms}
  Test logins            dev/README.md
`);
}

async function startDevelopment(): Promise<void> {
  await assertPrerequisites();
  const lanHost = findLanHost();
  const mail = await startFakeMail({
    smtpPort: PORTS.smtp,
    inboxPort: PORTS.mailInbox,
    previewUrl: PREVIEW_URL,
  });
  const sms = await startFakeSms({ port: PORTS.sms });
  const children = [
    startApiProcess(
      {
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        PORT: String(PORTS.api),
        PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${lanHost}:${PORTS.api}`,
        SMTP_URL: mail.smtpUrl,
        SMS_GATEWAY_URL: sms.gatewayUrl,
      },
      'inherit',
    ),
    startExpo('.', ['--dev-client', '--port', String(PORTS.metro)]),
    startExpo('dev/preview', ['--localhost', '--port', String(PORTS.preview)]),
  ];

  const stopController = new AbortController();
  async function stopAll(exitCode: number) {
    if (stopController.signal.aborted) return;
    stopController.abort();
    await Promise.all(children.map((child) => child.stop()));
    process.exit(exitCode);
  }
  for (const { exited } of children) void exited.then(() => stopAll(1));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

  try {
    await waitForUrl(PREVIEW_URL, stopController.signal);
    // A failure shows in Metro's own output.
    requestPreviewBundle().catch(() => null);
    await waitForUrl(`http://localhost:${PORTS.metro}/status`, stopController.signal);
    await waitForUrl(`http://localhost:${PORTS.api}/health`, stopController.signal);
    printAddresses(lanHost);
  } catch (error) {
    if (!stopController.signal.aborted) throw error;
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
