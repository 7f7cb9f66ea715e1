import { expect, test } from '@playwright/test';

import { createWorkspace } from './support/api';
import { getText, openApp, openTab, pressButton } from './support/app';

test('an archived chain can be found and restored', async ({ page, request }) => {
  const { manager } = await createWorkspace(request);
  await openApp(page, manager.email);
  await openTab(page, 'Chains');
  await pressButton(page, 'North Line');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive chain');
  await pressButton(page, 'Archive', { exact: true });
  await expect(getText(page, 'This chain is archived')).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await pressButton(page, 'North Line');
  await pressButton(page, 'Restore');

  await expect(page.getByRole('button', { name: 'Add store' })).toBeVisible();
});
