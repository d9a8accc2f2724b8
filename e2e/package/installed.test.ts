import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { spawnServer } from '../../scripts/serverProcess.mjs';
import { inRoot, ROOT } from '../../scripts/workspace.mjs';
import { startPhone } from '../support/phone';
import { expect, test } from '../support/test';

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' }).trim();
const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

const SOURCES = {
  'npm pack': (folder) => join(folder, npm(ROOT, 'pack', '--pack-destination', folder).split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the demo opens the sheet of a scanned product`, async ({ folder }) => {
    test.setTimeout(20 * 60_000);
    const home = join(folder, 'empty');
    mkdirSync(home);
    npm(home, 'install', '--prefix', home, source(folder));

    const modules = join(home, 'node_modules');
    expect(readdirSync(modules).filter((entry) => /expo|react|jest|vitest|playwright/.test(entry))).toEqual(
      [],
    );
    const fontsIn = (root) => filesIn(join(root, 'mobile/dist/web')).filter((file) => file.endsWith('.ttf'));
    // They sit under a folder named like node_modules, which npm is apt to leave out.
    expect(fontsIn(join(modules, 'product-scanner'))).toEqual(fontsIn(inRoot()));

    const server = await spawnServer(
      [join(modules, '.bin/product-scanner'), 'demo'],
      { DATA_DIR: 'data' },
      home,
    );
    const phone = await startPhone(server.url, join(folder, 'camera.y4m'), { camera: '9521234000013' });
    await phone.page.getByRole('button', { name: 'Start scanning' }).click();
    await expect(
      phone.page.getByText('Sablés aux noisettes').filter({ visible: true }).first(),
    ).toBeVisible();
    expect(await phone.takeFaults()).toEqual([]);
    await phone.close();
    expect(await server.stop()).toBe(0);
  });
}
