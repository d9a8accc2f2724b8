import type * as Sealing from '@scanner/domain/sealing';

import { onceUntilSuccess } from '../../utils/tasks';
import { NetworkError } from '../api/errors';

/** Loaded on first use, so that the app starts without it. A browser downloads it, which can fail. */
export const loadSealing = onceUntilSuccess((): Promise<typeof Sealing> =>
  import('@scanner/domain/sealing').catch((cause: unknown) => {
    throw new NetworkError('The encryption code could not be loaded.', { cause });
  }),
);
