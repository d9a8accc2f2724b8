import { unknownAs, userSettings } from '@scanner/domain';
import { z } from 'zod';

import { LIST_ORDERS } from './list';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;

export const preferences = userSettings.extend({
  theme: unknownAs('dark', z.enum(THEME_CHOICES)),
  /** Null until the shopper chooses one. */
  listOrder: z.enum(LIST_ORDERS).nullable(),
  onboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;
