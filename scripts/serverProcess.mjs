import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The port in a server's "listening" log line. */
export const LISTENING = /"event":"listening".*"port":(\d+)/;

/**
 * Runs the CLI as `node ...args`, with `settings` alone: the developer's own must not reach a test.
 * `output` is all that it has printed; `ended` resolves with its exit code.
 */
export function spawnCli(args, settings, cwd) {
  const child = spawn(process.execPath, args, { cwd, env: { TMPDIR: process.env.TMPDIR, ...settings } });
  const killOrphan = () => child.kill('SIGKILL');
  process.once('exit', killOrphan);

  const cli = {
    pid: child.pid,
    output: '',
    ended: once(child, 'close').then(([code]) => {
      process.off('exit', killOrphan);
      return code;
    }),

    /** The first match of `pattern` in the output from character `from` on, now or later. */
    async waitFor(pattern, from = 0) {
      for (let running = true; ;) {
        const match = pattern.exec(cli.output.slice(from));
        if (match) return match;
        if (!running) throw new Error(`The process ended without printing ${pattern}:\n${cli.output}`);
        running = await Promise.race([once(child.stdout, 'data'), cli.ended.then(() => false)]);
      }
    },

    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return cli.ended;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (cli.output += text));
  }
  return cli;
}

/** The same for `demo` or `serve`, once it listens at `url`. */
export async function spawnServer(args, settings, cwd) {
  const server = spawnCli(args, { PORT: '0', ...settings }, cwd);
  const [, port] = await server.waitFor(LISTENING);
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}
