import { v4 } from 'uuid';

/** From `crypto.getRandomValues`, which unlike `randomUUID` also exists on a page served over plain http. */
export const newId = (): string => v4();
