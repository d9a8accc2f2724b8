import { buffer } from 'node:stream/consumers';

import { encodePhoto } from './photoEncoding';

// Writes nothing for a damaged picture.
process.stdout.write(await encodePhoto(await buffer(process.stdin)).catch(() => ''));
