import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.ts';
import { startSocketServer } from './realtime/socketServer.ts';

interface RunningServer {
  port: number;
  /** Resolves once the requests in flight have been answered and the sockets are closed. */
  stop(): Promise<void>;
}

export async function startServer(
  httpServer: Server,
  dependencies: Dependencies,
  port: number,
): Promise<RunningServer> {
  const stopSocketServer = await startSocketServer(httpServer, dependencies);
  await once(httpServer.listen(port), 'listening');
  const address = httpServer.address() as AddressInfo;
  dependencies.logger.info({ port: address.port }, 'API listening');

  return {
    port: address.port,
    async stop(): Promise<void> {
      await Promise.all([once(httpServer.close(), 'close'), stopSocketServer()]);
    },
  };
}
