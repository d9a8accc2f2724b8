import { randomUUID } from 'node:crypto';

import { clientFrame, id, type Message, type ServerFrame, SOCKET_UNAUTHORIZED } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';

import { type SendFrame, sendMessage } from '../chat/sending';
import { sideOf } from '../chat/sides';
import type { Representative, Shopper } from '../http/callers';
import { logFailure, toHttpError } from '../http/errors';
import { unauthorized } from '../http/httpError';
import { hashToken } from '../http/tokens';
import type { Hub, Member } from './hub';

export const AUTH_WITHIN_MS = 10_000;
export const TRY_AGAIN_LATER = 1013;
/** Past this many unhandled frames, the socket is not read until they are done. */
const MAX_WAITING_FRAMES = 32;
/** A peer this far behind is cut, and catches up over HTTP. */
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

/** Enough of a `message.send` to say which message is refused. */
const sendAttempt = z.looseObject({ type: z.literal('message.send'), threadId: id, clientId: id });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function sentFrame(message: Message): ServerFrame {
  const { threadId, clientId } = message;
  return { type: 'message.state', state: 'sent', threadId, clientId, message };
}

/** One socket, from its `auth` frame to its close. */
export class Connection implements Member {
  private readonly id = randomUUID();
  private readonly authDeadline = setTimeout(() => this.drop(), AUTH_WITHIN_MS);
  private session?: { tokenHash: string; role: 'shopper' | 'maker' };
  private leaveHub?: () => void;
  private turn = Promise.resolve();
  private waiting = 0;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly app: FastifyInstance,
    private readonly hub: Hub,
  ) {
    socket.on('message', (data: Buffer) => void this.enqueue(() => this.handle(parseJson(data.toString()))));
    socket.on('pong', () => (this.answeredPing = true));
    socket.on('close', () => {
      clearTimeout(this.authDeadline);
      this.leaveHub?.();
    });
  }

  deliver(frame: ServerFrame, fromSocket?: string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    const isOwnMessage = frame.type === 'message.new' && fromSocket === this.id;
    this.socket.send(JSON.stringify(isOwnMessage ? sentFrame(frame.message) : frame));
  }

  drop(): void {
    this.socket.close(SOCKET_UNAUTHORIZED, 'unauthorized');
  }

  resync(): Promise<void> {
    return this.enqueue(() => this.sendReady());
  }

  /** Cuts a socket that ignored the last ping, and one whose maker session has run out. */
  checkHeartbeat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
    if (this.session?.role === 'maker') void this.enqueue(() => this.currentCaller());
  }

  /** Resolves once the frame in hand is done, so that the database can close. */
  end(code: number): Promise<void> {
    this.socket.close(code);
    return this.turn;
  }

  /** Work runs in order, and not once the socket is closing. */
  private enqueue(work: () => Promise<unknown>): Promise<void> {
    if (++this.waiting > MAX_WAITING_FRAMES) this.socket.pause();
    this.turn = this.turn.then(async () => {
      try {
        if (this.socket.readyState === this.socket.OPEN) await work();
      } catch (error) {
        this.fail(error);
      }
      if (--this.waiting === 0) this.socket.resume();
    });
    return this.turn;
  }

  /** A database failure must never close as "unauthorized": the phone could then replace its identity. */
  private fail(error: unknown): void {
    if (toHttpError(error).status === 401) return this.drop();
    logFailure(this.app.deps.log, 'socket', error);
    this.socket.close(TRY_AGAIN_LATER);
  }

  /** Frames that this server does not know are ignored: they may come from a newer app. */
  private async handle(json: unknown): Promise<void> {
    const { data: frame } = clientFrame.safeParse(json);
    if (this.session === undefined)
      return frame?.type === 'auth' ? this.authenticate(frame.token) : undefined;
    if (frame?.type === 'ping') return this.deliver({ type: 'pong' });
    const { data: attempt } = sendAttempt.safeParse(json);
    if (attempt) await this.send(attempt);
  }

  private async authenticate(token: string): Promise<void> {
    clearTimeout(this.authDeadline);
    const tokenHash = hashToken(token);
    const caller = (await this.app.callers.shopper(tokenHash)) ?? (await this.app.callers.maker(tokenHash));
    if (caller === undefined) throw unauthorized();
    if (this.socket.readyState !== this.socket.OPEN) return;

    this.session = { tokenHash, role: 'userId' in caller ? 'shopper' : 'maker' };
    this.leaveHub = this.hub.join(caller, this);
    // Checks the token again, because this socket would have missed a revocation sent before it joined the hub.
    await this.sendReady();
  }

  private async sendReady(): Promise<void> {
    await this.currentCaller();
    this.deliver({ type: 'ready' });
  }

  private async currentCaller(): Promise<Shopper | Representative> {
    const caller = this.session && (await this.app.callers[this.session.role](this.session.tokenHash));
    if (caller === undefined) throw unauthorized();
    return caller;
  }

  private async send(attempt: z.output<typeof sendAttempt>): Promise<void> {
    const { database, clock } = this.app.deps;
    const { threadId, clientId } = attempt;
    try {
      const frame = clientFrame.parse(attempt) as SendFrame;
      const side = sideOf(await this.currentCaller());
      const alreadyStored = await sendMessage(database.db, clock(), side, frame, this.id);
      if (alreadyStored) this.deliver(sentFrame(alreadyStored));
    } catch (error) {
      const { status, code, extra } = toHttpError(error);
      if (status === 401) throw error;
      const { retryAfter } = extra;
      this.deliver({
        type: 'message.state',
        state: 'refused',
        threadId,
        clientId,
        status,
        error: code,
        retryAfter,
      });
      // Closing keeps the frames behind this one from overtaking it.
      if (status >= 500) throw error;
    }
  }
}
