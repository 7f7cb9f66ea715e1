import { expect, test } from '@playwright/test';

import { chooseFile, getText, openApp, openTab, pressButton } from './support/app';
import { buildCsv, createPlanWorkspace, getDate } from './support/uploads';

test('uploaded stores take the figures of a sales file', async ({ page, request }) => {
  const { manager } = await createPlanWorkspace(request);
  await openApp(page, manager.email);
  await openTab(page, 'Chains');
  await pressButton(page, 'North Line');
  await pressButton(page, 'Upload stores');
  await chooseFile(page, 'Choose a file', buildCsv('stores.csv', ['Código;Nombre', '12;Logroño']));
  await pressButton(page, 'Upload 1 row');
  await expect(getText(page, '2 active stores')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Plans');
  await pressButton(page, 'Vitamin D3');
  await pressButton(page, 'Upload', { exact: true });
  const sales = buildCsv('sales.csv', [
    'Store,Date,Product,Units',
    `0012,${getDate(-1)},D3 drops,300`,
    `12,${getDate(-1)},D3 tablets,150`,
    `12,${getDate(-1)},Zinc,999`,
    `0931,${getDate(-1)},D3 drops,5`,
  ]);
  await chooseFile(page, 'Choose a file', sales);
  await pressButton(page, 'Choose products');
  await page.getByRole('checkbox', { name: 'D3 drops' }).click();
  await page.getByRole('checkbox', { name: 'D3 tablets' }).click();
  await pressButton(page, 'Done (2)');
  await pressButton(page, 'Upload 2 rows, skip 1');

  await expect(getText(page, '2 figures uploaded')).toBeVisible();
  await expect(getText(page, '45.0%')).toBeVisible();
});

test('undoing a replacement brings the typed figure back', async ({ page, request }) => {
  const { manager, plan, store } = await createPlanWorkspace(request);
  const date = getDate(-1);
  await manager.post(`/plans/${plan.id}/entries`, { storeId: store.id, date, value: 300 });
  await openApp(page, manager.email);
  await pressButton(page, 'Vitamin D3');
  await pressButton(page, 'Upload', { exact: true });
  const sales = buildCsv('sales.csv', ['Store;Date;Units', `0012;${date};1.200`]);
  await chooseFile(page, 'Choose a file', sales);
  await page.getByRole('radio', { name: 'Decimal comma' }).click();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await pressButton(page, 'Upload 1 row');
  await expect(getText(page, '+900 units')).toBeVisible();
  await expect(getText(page, '120.0%')).toBeVisible();

  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo upload');

  await expect(getText(page, '30.0%')).toBeVisible();
});
