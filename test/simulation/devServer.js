import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts the real API on a temporary database. Resolves to `{apiUrl, stop}`. */
export const startDevServer = async () => {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawn(
    process.execPath,
    ['dev/scripts/python.mjs', '-m', 'dev', '--temporary-database'],
    { env: { ...process.env, API_PORT: port }, stdio: 'ignore' }
  );
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`The server exited with code ${server.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  const stop = async () => {
    server.kill();
    await once(server, 'exit');
  };
  return { apiUrl, stop };
};
