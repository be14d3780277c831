import type { Socket, SocketOptions } from './types';

/** React Native's constructor takes handshake headers, which the standard type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws')}/socket`;
}

export function attachSocketListeners(webSocket: WebSocket, { onOpen, onMessage, onClose }: SocketOptions): Socket {
  webSocket.onopen = () => onOpen();
  webSocket.onmessage = (event) => onMessage(String(event.data));
  webSocket.onclose = (event) => onClose(event.code);
  return { send: (data) => webSocket.send(data), close: () => webSocket.close() };
}

export function openWebSocket(apiUrl: string, options: SocketOptions): Socket {
  const NativeWebSocket = WebSocket as NativeWebSocketConstructor;
  const headers = { Authorization: `Bearer ${options.token}` };
  return attachSocketListeners(new NativeWebSocket(getSocketUrl(apiUrl), undefined, { headers }), options);
}
