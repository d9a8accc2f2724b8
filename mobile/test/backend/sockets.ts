import { clientFrame, serverFrame, SOCKET_UNAUTHORIZED } from '@scanner/domain';

const DROPPED = 1006;

/** A WebSocket class whose other end is `server`. */
export const socketClass = (server) =>
  class {
    token = undefined;

    constructor() {
      server.sockets.add(this);
      this.later(() => {
        if (server.isOffline || server.blocksSockets) this.close(DROPPED);
        else if (!server.neverAnswers) this.onopen?.();
      });
    }

    later(action) {
      void Promise.resolve().then(() => server.sockets.has(this) && action());
    }

    /** A frame from the server. */
    receive(frame) {
      const data = JSON.stringify(serverFrame.parse(frame));
      this.later(() => server.neverAnswers || this.onmessage?.({ data }));
    }

    send(data) {
      const frame = clientFrame.parse(JSON.parse(data));
      server.frames.push(frame);
      if (frame.type === 'ping') this.receive({ type: 'pong' });
      else if (frame.type !== 'auth') server.onFrame?.(frame, (reply) => this.receive(reply), this.token);
      else if (!server.knows(frame.token)) this.close(SOCKET_UNAUTHORIZED);
      else {
        this.token = frame.token;
        this.receive({ type: 'ready' });
      }
    }

    close(code = DROPPED) {
      if (server.sockets.delete(this)) void Promise.resolve().then(() => this.onclose?.({ code }));
    }
  };
