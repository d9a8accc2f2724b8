import { thread } from '@scanner/domain';
import { z } from 'zod';

export const savedThread = thread.extend({
  /** `draft` until the server has it; `closed` once its key or its identity is gone. */
  stage: z.enum(['draft', 'open', 'closed']),
  /** The last message shown on this device. */
  seenSeq: z.number(),
});
export type SavedThread = z.infer<typeof savedThread>;

/** Where a maker's device stands with the chat key. `unavailable`: none could be made or read just now. */
export type KeyState =
  { kind: 'checking' | 'unavailable' | 'locked' | 'ready' } | { kind: 'new'; recoveryCode: string };

export interface Bubble {
  clientId: string;
  isMine: boolean;
  /** Null when it cannot be opened: altered, moved, or sealed for a key that is gone. */
  text: string | null;
  at: string;
  state: 'pending' | 'sent' | 'read' | 'refused';
  /** For a refused message: the server's error code, and how to take it out of the conversation. */
  refusal?: { error: string; remove: () => Promise<void> };
}

/** Sends a refused message's text again. */
export interface Resender {
  write: (text: string) => Promise<void>;
  /** Set when it would go to another maker than the one that it was written to. */
  newMaker?: string;
}

/** A shopper's threads with one maker about one product. */
export interface ThreadGroup {
  latest: SavedThread;
  isUnread: boolean;
  hasUnsent: boolean;
}
