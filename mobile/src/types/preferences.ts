import { userSettings } from '@scanner/domain';
import { z } from 'zod';

import { LIST_ORDERS } from './list';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;

export const preferences = userSettings.extend({
  theme: z.enum(THEME_CHOICES),
  listOrder: z.enum(LIST_ORDERS),
  onboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;
