import type { ServerFrame } from '@scanner/domain';

import type { Listener } from '../database/database';
import type { Representative, Shopper } from '../http/callers';
import type { SocketEvent } from './events';

/** One recall can alert thousands of shoppers at once, and requests must get through meanwhile. */
const EVENTS_PER_TICK = 50;

/** An authenticated socket of this process. */
export interface Member {
  deliver(frame: ServerFrame, fromSocket?: string): void;
  drop(): void;
  /** Checks the token again, then says `ready`. Never rejects. */
  resync(): Promise<void>;
}

/** Each field of a caller is an address: `userId`, or `makerId`, `email` and `tokenHash`. */
const addressesOf = (holder: object): string[] => Object.entries(holder).map((field) => field.join(' '));

/** Hands the events of every process to the sockets of this one. */
export class Hub implements Listener {
  private readonly byAddress = new Map<string, Set<Member>>();
  private readonly waiting: string[] = [];

  /** Returns the way to leave. */
  join(caller: Shopper | Representative, member: Member): () => void {
    const addresses = addressesOf(caller);
    for (const address of addresses) {
      this.byAddress.set(address, (this.byAddress.get(address) ?? new Set<Member>()).add(member));
    }
    return () => {
      for (const address of addresses) {
        const members = this.byAddress.get(address);
        members?.delete(member);
        if (members?.size === 0) this.byAddress.delete(address);
      }
    };
  }

  onNotification(payload: string): void {
    if (this.waiting.push(payload) === 1) setImmediate(() => this.handOver());
  }

  /** A revocation may be among the lost events. One member at a time spares a database that has just come back. */
  onResume(): void {
    const everyone = new Set([...this.byAddress.values()].flatMap((members) => [...members]));
    void (async () => {
      for (const member of everyone) await member.resync();
    })();
  }

  private handOver(): void {
    for (const payload of this.waiting.splice(0, EVENTS_PER_TICK)) {
      const event = JSON.parse(payload) as SocketEvent;
      if ('drop' in event) for (const member of this.membersAt(event.drop)) member.drop();
      else for (const member of this.membersAt(event.to)) member.deliver(event.frame, event.fromSocket);
    }
    if (this.waiting.length > 0) setImmediate(() => this.handOver());
  }

  /** The members that have every address of `holder`. */
  private membersAt(holder: object): Member[] {
    const [first, ...others] = addressesOf(holder).map((address) => this.byAddress.get(address));
    return [...(first ?? [])].filter((member) => others.every((members) => members?.has(member)));
  }
}
