import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { addCleanup } from '../support/cleanup.js';

async function startTcpServer(onConnection: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(
      socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket)),
    );
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  addCleanup(() => {
    server.close();
    dropConnections();
  });
  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, dropConnections };
}

/** Accepts connections and never answers. Returns `host:port`. */
export async function startSilentServer(): Promise<string> {
  const { host } = await startTcpServer((socket) => socket.resume());
  return host;
}

/** Forwards to the test database, so that a test can cut it off without restarting PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new pg.Client(databaseUrl);
  let isDown = false;
  const upstreams = new Set<Socket>();
  const { host, dropConnections } = await startTcpServer((client) => {
    if (isDown) return void client.resetAndDestroy();
    const upstream = target.host.startsWith('/')
      ? connect(`${target.host}/.s.PGSQL.${target.port}`)
      : connect(target.port, target.host);
    upstreams.add(upstream.on('close', () => upstreams.delete(upstream)));
    upstream.on('error', () => client.destroy());
    client.on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client);
  });
  const proxyUrl = Object.assign(new URL(databaseUrl), { host });
  // A Unix socket's directory is a query parameter, which would override the proxy's host.
  proxyUrl.searchParams.delete('host');
  return {
    databaseUrl: proxyUrl.href,
    stop() {
      isDown = true;
      dropConnections();
    },
    /** Open connections stay open and never answer again. */
    freeze() {
      upstreams.forEach((upstream) => upstream.unpipe());
    },
    start() {
      isDown = false;
    },
  };
}
