// Runs the server's Python in server/, with the settings from .env.

import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PROJECT_DIRECTORY } from './environment.mjs';

const serverDirectory = `${PROJECT_DIRECTORY}server`;
const python = `${serverDirectory}/.venv/bin/python`;

if (!existsSync(`${serverDirectory}/.venv/bin/uvicorn`)) {
  console.error(`The server's packages are not installed. Run:
  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`);
  process.exit(1);
}

const child = spawn(python, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, () => child.kill(signal)));
child.on('exit', exitCode => process.exit(exitCode ?? 1));
