import type { z } from 'zod';

import { nutrition, productPreview } from './product';

/** With what the phone needs to leave out what its owner avoids, and to say why this one is better. */
export const alternative = productPreview.extend({ nutrition: nutrition.nullable() });
export type Alternative = z.infer<typeof alternative>;
