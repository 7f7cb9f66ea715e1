// Writes server/openapi.json and the app's types. With --check, fails if either is stale.

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const document = execFileSync(
  process.execPath,
  ['dev/scripts/python.mjs', '-m', 'dev.print_openapi'],
  { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }
);
const generatedFiles = {
  'server/openapi.json': document,
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(await openapiTypescript(document)),
};

for (const [path, content] of Object.entries(generatedFiles)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
