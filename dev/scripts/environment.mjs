// The settings of the dev scripts, from the environment or .env.

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const envFile = `${PROJECT_DIRECTORY}.env`;
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
