import { thread } from '@scanner/domain';
import { z } from 'zod';

export const savedThread = thread.extend({
  /** `draft` until the server has it; `closed` once its key or its identity is gone. */
  stage: z.enum(['draft', 'open', 'closed']),
  /** The last message shown on this device. */
  seenSeq: z.number(),
});
export type SavedThread = z.infer<typeof savedThread>;

export interface Bubble {
  clientId: string;
  isMine: boolean;
  /** Null when it cannot be opened: altered, moved, or sealed for a key that is gone. */
  text: string | null;
  at: string;
  state: 'pending' | 'sent' | 'read' | 'refused';
}
