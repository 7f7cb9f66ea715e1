import { createManager } from '../e2e/support/api';
import { openApp, openTab, pressButton } from '../e2e/support/app';
import { getOutputDirectory } from './support/capture';
import { definePageScenes, defineScene, OFFICE_ROLES } from './support/scenes';

const LONG_REPORT_ROW_COUNT = 300;

const openStatistics = async ({ page, t }) => {
  await openTab(page, t('common.tabs.more'));
  await pressButton(page, t('statistics.title'));
};

const selectFilter = async (page, chipLabel, optionLabel) => {
  await pressButton(page, chipLabel);
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).first().click();
};

/** Exports the report, and has Chromium print it as a phone's web view would. */
const printReport = async ({ page, t }, name) => {
  await pressButton(page, t('statistics.export'));
  await page.waitForFunction(() => window.sharedFiles.length > 0);
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await page.evaluate(() => window.sharedFiles.pop().html));
  const path = `${getOutputDirectory(t.lng)}/${name}.pdf`;
  await reportPage.pdf({ path, preferCSSPageSize: true });
};

definePageScenes('statistics', {
  roles: OFFICE_ROLES,
  requests: /api\/statistics/,
  open: openStatistics,
});

defineScene('statistics-filters', ['manager'], async context => {
  const { page, t, capture } = context;
  await openStatistics(context);
  await pressButton(page, t('statistics.allPlans'));
  await capture('plans');
  await pressButton(page, t('common.close'));
  await selectFilter(page, t('statistics.periods.thisMonth'), t('statistics.periods.custom'));
  await selectFilter(page, t('plans.allChains'), 'North Line');
  await page.getByRole('radio', { name: t('statistics.tables.chain') }).click();
  await capture('one-chain', { isWhole: true });
});

defineScene('statistics-scrolled', ['manager'], async context => {
  await openStatistics(context);
  await context.page.getByRole('button', { name: /^Probiotic sachets.*%$/ }).hover();
  await context.page.mouse.wheel(0, 2000);
  await context.capture();
});

defineScene('statistics-all-chains', ['manager'], async context => {
  await context.page.route(/api\/statistics/, async route => {
    const statistics = await (await route.fetch()).json();
    const chains = [...statistics.chains, ...statistics.chains];
    await route.fulfill({ json: { ...statistics, chains } });
  });
  await openStatistics(context);
  await pressButton(context.page, context.t('common.seeAll'));
  await context.capture();
});

defineScene('statistics-empty', [], async context => {
  await openApp(context.page, (await createManager(context.request)).email);
  await openStatistics(context);
  await context.capture();
});

defineScene('crash', ['manager'], async context => {
  // A response without its fields makes the page throw while rendering.
  await context.page.route(/api\/statistics/, route => route.fulfill({ json: {} }));
  await openStatistics(context);
  await context.capture();
});

defineScene('statistics-report', ['manager'], async context => {
  await openStatistics(context);
  await selectFilter(context.page, context.t('plans.allChains'), 'CityMed');
  await printReport(context, 'statistics-report');
});

defineScene('statistics-long-report', ['manager'], async context => {
  await context.page.route(/api\/statistics/, async route => {
    const statistics = await (await route.fetch()).json();
    const plans = Array.from({ length: LONG_REPORT_ROW_COUNT }, (_, index) => ({
      ...statistics.plans[index % statistics.plans.length],
      ...(index % 7 === 0 && { chainName: '<b>Ñ & Co</b>' }),
      id: String(index),
    }));
    await route.fulfill({ json: { ...statistics, plans } });
  });
  await openStatistics(context);
  await printReport(context, 'statistics-long-report');
});
