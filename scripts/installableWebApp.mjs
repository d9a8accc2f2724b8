import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import sharp from 'sharp';
import { getManifest } from 'workbox-build';

import { inRoot } from './workspace.mjs';

const ICON_SIZES = [192, 512];

/** Adds the home screen's icons and the service worker, which lists every file of this build. */
export async function makeInstallable(folder) {
  for (const size of ICON_SIZES) {
    const icon = await sharp(inRoot('mobile/assets/icon.png')).resize(size).toBuffer();
    await writeFile(join(folder, `icon-${size}.png`), icon);
  }
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default the fonts would be left out, since Expo puts them under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20e6,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [inRoot('mobile/src/serviceWorker.web.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}
