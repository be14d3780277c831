import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { authenticateRequest, type Session } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import { convertToApiError } from '../http/errorHandler.ts';
import { ApiError, ERROR_STATUSES } from '../http/errors.ts';
import { Connection } from './connection.ts';
import { startEventListener } from './eventListener.ts';

const SOCKET_PATH = '/socket';
// Fits the longest message with every character written as a JSON surrogate pair escape.
const MAX_FRAME_BYTES = 32 * 1024;
const MAX_SOCKETS_PER_USER = 20;

function refuseHandshake(stream: Duplex, error: unknown): void {
  const { code, message } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json`;
  stream.end(`${head}\r\n\r\n${JSON.stringify({ code, message })}`, () => stream.destroy());
}

/** Serves /socket on `httpServer` and forwards each user's events to their sockets. Returns its stop function. */
export async function startSocketServer(httpServer: Server, dependencies: Dependencies): Promise<() => Promise<void>> {
  const webSocketServer = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });
  const connectionsByUserId = new Map<string, Set<Connection>>();

  function listConnections(): Connection[] {
    return [...connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }

  function acceptHandshake(request: IncomingMessage, stream: Duplex, head: Buffer, session: Session): void {
    const connections = connectionsByUserId.get(session.userId) ?? new Set();
    if (connections.size >= MAX_SOCKETS_PER_USER) {
      throw new ApiError('rate_limited', `the user already has ${MAX_SOCKETS_PER_USER} open sockets`);
    }
    webSocketServer.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection(dependencies, socket, request, session);
      connectionsByUserId.set(session.userId, connections.add(connection));
      socket.on('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsByUserId.delete(session.userId);
      });
    });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    authenticateRequest(dependencies.pool, request, dependencies.clock.now())
      .then((session) => acceptHandshake(request, stream, head, session))
      .catch((error: unknown) => refuseHandshake(stream, error));
  });

  const stopEventListener = await startEventListener(dependencies, {
    onEvent: (userId, event) =>
      connectionsByUserId.get(userId)?.forEach((connection) => connection.deliverEvent(event)),
    onListening: () => listConnections().forEach((connection) => void connection.resynchronize()),
  });

  return async () => {
    webSocketServer.close();
    await stopEventListener();
    await Promise.all(listConnections().map((connection) => connection.shutDown()));
  };
}
