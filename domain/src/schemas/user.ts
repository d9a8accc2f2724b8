import { z } from 'zod';

import { LANGUAGES } from '../rules/vocabulary';
import { id, instant, lineOfText, revision } from './common';
import { unknownAs } from './tolerant';

export const identity = z.object({ id, token: z.string() });

/** In a reply, the number of this shopper's writes so far. In a request, the highest that the app has seen. */
export const WRITE_COUNT_HEADER = 'write-count';

export const BEEPS = ['classic', 'soft', 'chime', 'silent'] as const;
export const LOGOS = [1, 2, 3, 4] as const;
export const HANDS = ['left', 'right'] as const;

export const userSettings = z.object({
  language: unknownAs('fr', z.enum(LANGUAGES)),
  handedness: unknownAs('right', z.enum(HANDS)),
  logo: unknownAs(1, z.literal(LOGOS)),
  beep: unknownAs('classic', z.enum(BEEPS)),
  notificationsOn: z.boolean(),
  pushToken: lineOfText(500).nullable(),
});
export type UserSettings = z.infer<typeof userSettings>;

export const userSettingsPatch = userSettings.extend({ revision }).partial();

export const user = userSettings.extend({
  id,
  anonId: z.string(),
  createdAt: instant,
  scanCount: z.int(),
  lastRevision: z.int().default(-1).describe('The highest revision received from this shopper'),
});
export type User = z.infer<typeof user>;
