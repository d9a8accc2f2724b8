import {
  type ClientFrame,
  parseTolerantly,
  type ServerFrame,
  serverFrame,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
} from '@scanner/domain';

import { SERVER_URL } from '../../config/serverAddress';
import { createEmitter, type Emitter } from '../../utils/emitter';
import { backoffMs } from '../../utils/tasks';
import { NetworkError } from './errors';
import { TIMEOUT_MS } from './request';

const PING_EVERY_MS = 25_000;

export interface Credentials {
  token: () => Promise<string>;
  /** The server also closes a socket that authenticates too slowly, so check the token over HTTP before replacing it. */
  onTokenRejected: () => void;
}

export interface Socket {
  frames: Emitter<ServerFrame>;
  /** The connection dropped, or could not be opened. It is retried with backoff. */
  outages: Emitter<void>;
  /** Connects now, without waiting out a backoff, and stays connected. */
  connect: () => void;
  disconnect: () => void;
  /** Sends a frame and resolves with the first reply that `pick` accepts. */
  ask: <Reply>(frame: ClientFrame, pick: (reply: ServerFrame) => Reply | undefined) => Promise<Reply>;
}

interface Connection {
  socket?: WebSocket;
  isReady: boolean;
}

function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return parseTolerantly(serverFrame, JSON.parse(String(data)));
  } catch {
    // A newer server may send frames that this app does not know.
    return undefined;
  }
}

export function createSocket(credentials: Credentials): Socket {
  const frames = createEmitter<ServerFrame>();
  const drops = createEmitter();
  const outages = createEmitter();
  let connection: Connection | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function schedule(action: () => void, ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function disconnect(): void {
    clearTimeout(timer);
    const socket = connection?.socket;
    connection = null;
    socket?.close();
    drops.emit();
  }

  function retry(): void {
    disconnect();
    schedule(connect, backoffMs(++failures));
    outages.emit();
  }

  function ping(): void {
    connection?.socket?.send(JSON.stringify({ type: 'ping' } satisfies ClientFrame));
    schedule(retry, TIMEOUT_MS);
  }

  function connect(): void {
    if (connection) return;
    const attempt: Connection = { isReady: false };
    connection = attempt;
    schedule(retry, TIMEOUT_MS);

    const open = (token: string): void => {
      if (connection !== attempt) return;
      const socket = (attempt.socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH));
      socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientFrame));
      socket.onmessage = ({ data }) => {
        const frame = parseFrame(data);
        if (connection !== attempt || !frame) return;
        attempt.isReady = true;
        failures = 0;
        schedule(ping, PING_EVERY_MS);
        frames.emit(frame);
      };
      socket.onclose = ({ code }) => {
        if (connection !== attempt) return;
        retry();
        if (code === SOCKET_UNAUTHORIZED) credentials.onTokenRejected();
      };
    };
    credentials.token().then(open, () => connection === attempt && retry());
  }

  return {
    frames,
    outages,
    connect,
    disconnect,
    ask: (frame, pick) =>
      new Promise((resolve, reject) => {
        if (!connection?.isReady) throw new NetworkError('The socket is not connected.');
        connection.socket?.send(JSON.stringify(frame));
        const deadline = setTimeout(retry, TIMEOUT_MS);
        const stopWaiting = (): void => {
          clearTimeout(deadline);
          stopReplies();
          stopDrops();
        };
        const stopDrops = drops.listen(() => {
          stopWaiting();
          reject(new NetworkError('The socket dropped.'));
        });
        const stopReplies = frames.listen((reply) => {
          const picked = pick(reply);
          if (picked === undefined) return;
          stopWaiting();
          resolve(picked);
        });
      }),
  };
}
