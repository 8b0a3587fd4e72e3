import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Express } from 'express';

export const LOOPBACK_HOST = '127.0.0.1';

/** Serves `app` on the loopback interface. Port 0 selects a free port. */
export async function listenOnLoopback(app: Express, port: number) {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    async close() {
      const closed = promisify(server.close.bind(server))();
      server.closeAllConnections();
      await closed;
    },
  };
}
