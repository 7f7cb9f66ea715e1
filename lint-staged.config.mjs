export default {
  '*.{js,mjs}': ['eslint --fix --max-warnings 0 --no-warn-ignored', 'prettier --write'],
  '*.{json,md,html}': 'prettier --write',
  'server/**/*.py': [
    'node dev/scripts/python.mjs -m ruff check --fix',
    'node dev/scripts/python.mjs -m ruff format',
  ],
};
