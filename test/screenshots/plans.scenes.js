import { createManager, createWorkspace } from '../e2e/support/api';
import { fillField, openApp, openTab, pressButton } from '../e2e/support/app';
import { openCardList, openChain, searchList } from './support/navigation';
import { ALL_ROLES, definePageScenes, defineScene, OFFICE_ROLES } from './support/scenes';

// The demo plan that shows each state, by a pattern for its card.
const PLAN_STATES = {
  'on-track': /^Cold and flu range/,
  'one-store': /^Allergy relief/,
  reached: /^Probiotic sachets.*North Line/,
  'late-figures': /^Dermacalm/,
  'no-figures': /^Saline nasal spray/,
  'not-started': /^Omega-3 capsules.*0[.,]0\s?%/,
  reopened: /^Magnesium/,
  draft: /^Sun care/,
  'closed-missed': /^Electrolyte/,
  'closed-reached': /^Throat lozenges.*North Line/,
};

const openPlans = ({ page, t }) => openTab(page, t('common.tabs.plans'));

// The debounced search replaces the list, which would swallow a press made before its response.
const searchPlans = async (context, text) => {
  await openPlans(context);
  const response = context.page.waitForResponse(/api\/plans\?.*search=/);
  await context.page.getByRole('searchbox').fill(text);
  await response;
};

definePageScenes('dashboard', { roles: ALL_ROLES, requests: /api\/dashboard/, open: () => {} });

definePageScenes('plans', {
  roles: OFFICE_ROLES,
  requests: /api\/plans(\?|$)/,
  open: openPlans,
});

definePageScenes('chain-plans', {
  roles: OFFICE_ROLES,
  requests: /api\/plans\?/,
  open: async context => {
    await openChain(context);
    await openCardList(context, context.t('common.tabs.plans'));
  },
  filter: context => searchList(context, 'Vitamin'),
});

defineScene('plans--no-results', ['rep'], async context => {
  await searchPlans(context, 'Zinc');
  await context.capture();
});

definePageScenes('plan', {
  roles: OFFICE_ROLES,
  requests: /api\/plans\/./,
  open: ({ page }) => pressButton(page, /^Vitamin D3/),
});

Object.entries(PLAN_STATES).forEach(([state, name]) =>
  defineScene(`plan--${state}`, ['manager'], async context => {
    const { page, capture } = context;
    await searchPlans(context, name.source.match(/[\w -]+/)[0]);
    await pressButton(page, name);
    await capture('', { isWhole: true });
  })
);

defineScene('plan-actions', ['manager'], async ({ page, t, capture }) => {
  await pressButton(page, /^Vitamin D3/);
  await pressButton(page, t('common.moreActions'));
  await capture('menu');
  await pressButton(page, t('plans.close.action'));
  await capture('close');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('plans.edit.action'));
  await capture('edit-locked', { isWhole: true });
});

defineScene('first-run', [], async context => {
  await openApp(context.page, (await createManager(context.request)).email);
  await context.capture('dashboard');
  await openPlans(context);
  await context.capture('plans');
  await pressButton(context.page, context.t('plans.create'));
  await context.capture('plan-form');
});

defineScene('first-plan', [], async ({ page, request, t, capture }) => {
  await openApp(page, (await createWorkspace(request)).manager.email);
  await capture('dashboard');
  await pressButton(page, t('plans.create'));
  await pressButton(page, t('plans.publish.action'));
  await capture('form-invalid', { isWhole: true });
  await page.getByRole('radio', { name: t('plans.metrics.revenue') }).click();
  await fillField(page, t('plans.form.target'), '12000');
  await capture('form-revenue', { isWhole: true });
});
