import { expect, test } from '@playwright/test';

import {
  createManager,
  createWorkspace,
  generateEmail,
  getSignInCode,
  signInToApi,
} from './support/api';
import {
  fillField,
  getText,
  openApp,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from './support/app';
import { createActivePlan, enterSales, getDate } from './support/plans';

const openPlan = async (page, { manager }) => {
  await openApp(page, manager.email);
  await pressButton(page, /^Vitamin D3/);
};

test('a new account creates an organisation', async ({ page, request }) => {
  const email = generateEmail();
  await page.goto('/');
  await fillField(page, 'Work e-mail', email);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'code' }).waitFor();
  await fillField(page, 'code', await getSignInCode(request, email));

  await fillField(page, 'Your name', 'Maya Okafor');
  await fillField(page, 'Supplier name', 'Alder Pharma');
  await pressButton(page, 'Create organisation');

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add your first chain' })).toBeVisible();
  const { membership } = await (await signInToApi(request, email)).get('/me');
  expect(membership.role).toBe('manager');
});

test('a new chain and store are listed and offered for a plan', async ({ page, request }) => {
  await openApp(page, (await createManager(request)).email);
  await pressButton(page, 'Add your first chain');
  await fillField(page, 'Chain name', 'North Line');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add store');
  await fillField(page, 'Store name', 'Store 12');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Store 12/ })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Chains');
  await expect(page.getByRole('button', { name: /North Line/ })).toBeVisible();

  await openTab(page, 'Plans');
  await pressButton(page, 'Create a plan');
  await selectOption(page, 'Chain', 'North Line');
  await selectOption(page, 'Store', 'Store 12');

  await expect(page.getByRole('button', { name: 'Chain: North Line' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Store: Store 12' })).toBeVisible();
});

test('entries of 300 and 150 fulfil 45.0% of 1,000', async ({ page, request }) => {
  await openApp(page, (await createWorkspace(request)).manager.email);
  await pressButton(page, 'Create a plan');
  await selectOption(page, 'Chain', 'North Line');
  await fillField(page, 'Product line', 'Vitamin D3');
  await fillField(page, 'Target', '1000');
  await pressButton(page, 'Publish');

  await enterSales(page, '300');
  await enterSales(page, '150');

  await expect(getText(page, '45.0%', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Vitamin D3.*45\.0%/ })).toBeVisible();
});

test('2 April is refused in a plan for 1–31 March', async ({ page, request }) => {
  const workspace = await createWorkspace(request);
  const year = getDate().slice(0, 4);
  const period = { startDate: `${year}-03-01`, endDate: `${year}-03-31` };
  const plan = await createActivePlan(workspace, period);
  await openPlan(page, workspace);

  await pressButton(page, 'Add sales entry');
  await pickDate(page, 'Date', `${year}-04-02`);
  await fillField(page, 'Units sold', '10');
  await pressButton(page, 'Save', { exact: true });

  await expect(
    getText(page, '2 April is outside this plan, which runs from 1 March to 31 March.')
  ).toBeVisible();
  expect((await workspace.manager.get(`/plans/${plan.id}/entries`)).items).toEqual([]);
});

// The server computes each of these figures, so only the real one can show the rounding.
[
  { actual: 9996, target: 10_000, percent: '100.0%', status: 'On track' },
  { actual: 3225, target: 10_000, percent: '32.3%', status: 'Behind' },
  { actual: 49, target: 400, percent: '12.3%', status: 'Behind' },
  { actual: 23, target: 2000, percent: '1.2%', status: 'Behind' },
].forEach(({ actual, target, percent, status }) =>
  test(`${actual} of ${target} on day 10 of 31 is ${percent}, ${status}`, async ({
    page,
    request,
  }) => {
    const workspace = await createWorkspace(request);
    const plan = await createActivePlan(workspace, { target });
    const entry = { storeId: workspace.store.id, date: getDate(), value: actual };
    await workspace.manager.post(`/plans/${plan.id}/entries`, entry);

    await openApp(page, workspace.manager.email);

    await expect(page.getByRole('button', { name: /^Vitamin D3/ })).toContainText(
      new RegExp(`left${percent}.*${status}`)
    );
  })
);

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a vertical swipe over the chart scrolls the page', async ({ page, request }) => {
    const workspace = await createWorkspace(request);
    const plan = await createActivePlan(workspace);
    const entry = { storeId: workspace.store.id, date: plan.startDate, value: 300 };
    await workspace.manager.post(`/plans/${plan.id}/entries`, entry);
    await openPlan(page, workspace);
    const chart = page.getByRole('slider');
    await chart.hover();
    const { x, y } = await chart.boundingBox();

    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [{ x: x + 200, y: y + 120 }]);
    for (const offset of [100, 70, 40, 10])
      await sendTouch('touchMove', [{ x: x + 200, y: y + offset }]);
    await sendTouch('touchEnd', []);

    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y);
    await expect(chart).toHaveAttribute('aria-valuenow', '1');
  });
});

test('a day dragged to on the chart leads to its entry, which is corrected', async ({
  page,
  request,
}) => {
  const workspace = await createWorkspace(request);
  const plan = await createActivePlan(workspace);
  const addEntry = (date, value) =>
    workspace.manager.post(`/plans/${plan.id}/entries`, {
      storeId: workspace.store.id,
      date,
      value,
    });
  await addEntry(plan.startDate, 300);
  await addEntry(getDate(), 150);
  await openPlan(page, workspace);
  const chart = page.getByRole('slider');
  await chart.hover();
  const { x, y } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 5, y + 88, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, /^Entries:/);
  await pressButton(page, /^Store 12.*300/);
  await pressButton(page, 'Correct');
  await fillField(page, 'Units sold', '30');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Corrected from 300 to 30 units')).toBeVisible();
  expect((await workspace.manager.get(`/plans/${plan.id}`)).actual).toBe(180);
});
