import { expect, test } from '@playwright/test';

import { getDateInZone, getPeriod } from '../../src/utilities/dates';
import { createWorkspace } from './support/api';
import { getText, openApp, openTab, pressButton } from './support/app';

const addPlanWithSales = async (manager, store, product, value) => {
  const date = getDateInZone('Europe/London');
  const plan = await manager.post('/plans', {
    chainId: store.chainId,
    product,
    metric: 'units',
    target: 1000,
    ...getPeriod(date, 'month'),
  });
  await manager.post(`/plans/${plan.id}/status`, { status: 'active' });
  await manager.post(`/plans/${plan.id}/entries`, { storeId: store.id, date, value });
};

test('one chain’s statistics are shared as a PDF', async ({ page, request }) => {
  const { manager, store } = await createWorkspace(request);
  const otherChain = await manager.post('/chains', { name: 'Green Cross' });
  const otherStore = await manager.post('/stores', { chainId: otherChain.id, name: 'Cork' });
  await addPlanWithSales(manager, store, 'Vitamin D3', 450);
  await addPlanWithSales(manager, otherStore, 'Saline spray', 900);
  await openApp(page, manager.email);
  await openTab(page, 'More');
  await pressButton(page, 'Statistics');
  await expect(getText(page, '900 of 1,000 units')).toBeVisible();
  await pressButton(page, 'All chains');
  await page.getByRole('radio', { name: 'North Line' }).click();

  await pressButton(page, 'Export PDF');

  await page.waitForFunction(() => window.sharedFiles.length > 0);
  const [file] = await page.evaluate(() => window.sharedFiles);
  expect(file.mime).toBe('application/pdf');
  expect(file.html).toMatch(/<table class="figures">.*Vitamin D3.*North Line.*450.*45\.0%/s);
  expect(file.html).not.toMatch(/Green Cross|Saline spray/);
});
