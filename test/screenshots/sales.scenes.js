import { createWorkspace } from '../e2e/support/api';
import { fillField, getText, openApp, pressButton } from '../e2e/support/app';
import { createActivePlan, getDate } from '../e2e/support/plans';
import { waitForLayout } from './support/capture';
import { openCardList, searchList, captureNoResults } from './support/navigation';
import { STATE_HANDLERS } from './support/responses';
import {
  definePageScenes,
  defineScene,
  defineWorkspaceScene,
  goOffline,
  OFFICE_ROLES,
} from './support/scenes';

const buildValues = (count, getValue) =>
  Array.from({ length: count }, (_, index) => getValue(index));

// `values` has one item for each `step` days from the start; null is a day without figures.
const CHART_EXTREMES = {
  'one-day': { days: [0, 0], target: 50, values: [36] },
  'three-years': {
    days: [-800, 294],
    target: 66_000,
    step: 8,
    values: buildValues(100, index => 380 + ((index * 37) % 190)),
  },
  'one-year': {
    days: [-200, 164],
    target: 20_000,
    step: 7,
    values: buildValues(29, index => 300 + ((index * 53) % 170)),
  },
  gaps: {
    days: [-13, 17],
    target: 900,
    values: [30, 42, null, null, 0, 35, null, null, null, 51, 28],
  },
  outlier: { days: [-9, 21], target: 1000, values: [30, 42, 28, 3600, 35, 31, 18, 40, 33, 29] },
  trillion: { days: [-4, 5], target: 1e12, values: [9e10, 1.2e11, 8e10, 1.1e11, 99_999_999_999.5] },
};

const openPlan = ({ page }) => pressButton(page, /^Vitamin D3/);

const openStoreTable = async context => {
  await openPlan(context);
  await pressButton(context.page, new RegExp(context.t('sales.stores.all', { amount: '\\d+' })));
};

const openEntries = async context => {
  await openPlan(context);
  await openCardList(context, context.t('sales.entries.title'));
};

const openPlanStore = async context => {
  await openStoreTable(context);
  await pressButton(context.page, /^Store 12/);
};

const includeVoidedEntries = ({ page, t }) =>
  page.getByRole('checkbox', { name: t('sales.entries.includeVoided') }).click();

const captureChart = async ({ page, t, capture }) => {
  await page.getByRole('slider').evaluate(chart => chart.scrollIntoView({ block: 'end' }));
  await capture('bars');
  await page.getByRole('radio', { name: t('sales.chart.runningTotal') }).click();
  await capture('running-total');
};

defineScene('chart', ['manager'], async context => {
  await openPlan(context);
  await captureChart(context);
  await context.page.getByRole('slider').click({ position: { x: 120, y: 80 } });
  await context.capture('selected');
});

Object.entries(CHART_EXTREMES).forEach(([name, { days, target, values, step = 1 }]) =>
  defineScene(`chart--${name}`, [], async context => {
    const workspace = await createWorkspace(context.request);
    const [startDate, endDate] = days.map(getDate);
    const plan = await createActivePlan(workspace, { startDate, endDate, target });
    const entries = values
      .map((value, index) => ({
        storeId: workspace.store.id,
        date: getDate(days[0] + index * step),
        value,
      }))
      .filter(({ value }) => value !== null);
    for (const entry of entries) await workspace.manager.post(`/plans/${plan.id}/entries`, entry);
    await openApp(context.page, workspace.manager.email);
    await openPlan(context);
    await captureChart(context);
  })
);

definePageScenes('plan-stores', {
  roles: OFFICE_ROLES,
  requests: /store-totals/,
  open: openStoreTable,
  filter: searchList,
});

defineScene('plan-stores--no-results', ['manager'], async context => {
  await openStoreTable(context);
  await captureNoResults(context);
});

defineScene('plan-stores--flagged', ['manager'], async context => {
  const { page, t, capture } = context;
  await openPlan(context);
  await pressButton(page, t('sales.stores.flaggedCount', { count: 2, amount: 2 }));
  await capture();
  const label = t('sales.stores.lastEntry');
  const columnButton = page.getByRole('button', { name: t('common.sort.by', { label }) });
  if (await columnButton.isVisible()) {
    await columnButton.click();
  } else {
    await pressButton(page, t('sales.stores.amount.units'), { exact: true });
    await page.getByRole('radio', { name: label }).click();
  }
  await capture('sorted');
});

definePageScenes('plan-store', {
  roles: OFFICE_ROLES,
  requests: /(daily-totals|entries)\?.*storeId/,
  open: openPlanStore,
});

definePageScenes('entries', {
  roles: OFFICE_ROLES,
  requests: /entries(\?|$)/,
  open: openEntries,
  filter: includeVoidedEntries,
});

defineScene('entries--empty', ['coordinator'], async context => {
  await context.page.route(/entries\?.*includeVoided/, route =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await openEntries(context);
  await includeVoidedEntries(context);
  await context.capture();
});

defineScene('entries--next-page-failed', ['manager'], async context => {
  const { page, t, capture } = context;
  await page.route(/entries\?.*cursor/, STATE_HANDLERS.error);
  await openEntries(context);
  const retryButton = page.getByRole('button', { name: t('common.loadMoreFailed') });
  await page.mouse.move(100, 400);
  while (!(await retryButton.isVisible())) await page.mouse.wheel(0, 600);
  // Scaled text lengthens the rows, which moves the button.
  await waitForLayout(page);
  await retryButton.scrollIntoViewIfNeeded();
  await capture();
});

definePageScenes('entry', {
  roles: OFFICE_ROLES,
  requests: /entries\/./,
  open: async context => {
    await openEntries(context);
    await context.page.getByRole('button', { name: /·/ }).first().click();
  },
});

defineWorkspaceScene('own-entry', OFFICE_ROLES, async context => {
  const { page, t, workspace, user, capture } = context;
  const plan = await createActivePlan(workspace);
  const url = `/plans/${plan.id}/entries`;
  const entry = await user.post(url, { storeId: workspace.store.id, date: getDate(), value: 200 });
  await user.patch(`${url}/${entry.id}`, { value: 20 });
  await openApp(page, user.email);
  await openPlan(context);
  await pressButton(page, new RegExp(t('sales.entry.corrected')));
  await capture('corrected');
  await pressButton(page, t('sales.correct.action'));
  await capture('correction-form');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('sales.void.action'));
  await capture('void-question');
  await pressButton(page, t('sales.void.confirm'));
  await getText(page, t('sales.entry.voidedNotice')).waitFor();
  await capture('voided');
});

defineScene('entry-form', OFFICE_ROLES, async context => {
  const { page, t, capture } = context;
  await openPlan(context);
  await pressButton(page, t('sales.add'));
  await capture();
});

Object.entries(STATE_HANDLERS).forEach(([state, handleRequest]) =>
  defineScene(`store-picker--${state}`, [], async context => {
    const { page, t, capture } = context;
    await page.route(/api\/stores\?/, handleRequest);
    await openApp(page, 'manager@example.com');
    await openPlan(context);
    await pressButton(page, t('sales.add'));
    await pressButton(page, `${t('chains.store.title')}:`);
    await capture('', { isLoading: state === 'loading' });
  })
);

defineScene('entry-form', [], async context => {
  const { page, request, t, capture } = context;
  const workspace = await createWorkspace(request);
  const { manager, store } = workspace;
  const plan = await createActivePlan(workspace);
  await manager.post(`/plans/${plan.id}/entries`, {
    storeId: store.id,
    date: getDate(),
    value: 20,
  });
  await openApp(page, manager.email);
  await openPlan(context);
  await pressButton(page, t('sales.add'));
  await fillField(page, t('sales.form.value.units'), '1,2.3');
  await pressButton(page, t('common.save'), { exact: true });
  await capture('invalid');
  await fillField(page, t('sales.form.value.units'), '900000000000');
  await pressButton(page, t('common.save'), { exact: true });
  await capture('above-target');
  await pressButton(page, t('sales.form.goBack'));

  await goOffline(page);
  await fillField(page, t('sales.form.value.units'), '36');
  await capture('offline');
  await pressButton(page, t('common.save'), { exact: true });
  await capture('pending', { isWhole: true });
});

defineScene('entry-refused', [], async context => {
  const { page, request, t, capture } = context;
  const workspace = await createWorkspace(request);
  const plan = await createActivePlan(workspace);
  await page.route(/entries$/, async route => {
    if (route.request().method() === 'POST') {
      await workspace.manager.post(`/plans/${plan.id}/status`, { status: 'closed' });
    }
    await route.fallback();
  });
  await openApp(page, workspace.manager.email);
  await openPlan(context);
  await pressButton(page, t('sales.add'));
  await fillField(page, t('sales.form.value.units'), '36');
  await pressButton(page, t('common.save'), { exact: true });
  await getText(page, t('sales.entries.failedTitle')).waitFor();
  await capture('', { isWhole: true });
});
