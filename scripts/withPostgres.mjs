// Runs a shell command with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres.mjs';

const postgres = await startPostgres();
// Ctrl-C reaches the command too; this process stays to clean up.
process.on('SIGINT', () => undefined);
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync(process.argv.slice(2).join(' '), { env, shell: true, stdio: 'inherit' });
await postgres.stop();
process.exitCode = status ?? 1;
