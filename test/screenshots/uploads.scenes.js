import { chooseFile, getText, openApp, openTab, pressButton } from '../e2e/support/app';
import { createActivePlan } from '../e2e/support/plans';
import { buildCsv, createPlanWorkspace, getDate } from '../e2e/support/uploads';
import { openCardList } from './support/navigation';
import { STATE_HANDLERS } from './support/responses';
import { defineScene, defineWorkspaceScene, goOffline, OFFICE_ROLES } from './support/scenes';

const PRODUCTS = [
  ...['1000 IU', '2000 IU', 'drops'].map(variant => `Vitamin D3 ${variant}`),
  ...['Allergy relief', 'Cough syrup', 'Ibuprofen', 'Iron', 'Probiotic sachets', 'Zinc'],
];
const DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1];
const WEEKLY_REPORT = buildCsv('sell-out week 11.csv', [
  'North Line weekly sell-out',
  'Branch code,Sale date,Product,Qty',
  ...DAY_OFFSETS.flatMap(offset => PRODUCTS.map(name => `0012,${getDate(offset)},${name},11`)),
  `0931,${getDate(-1)},${PRODUCTS[0]},4`,
  `0012,${getDate(20)},${PRODUCTS[0]},4`,
  'Total,,,701',
]);
const STORE_LIST = buildCsv('North Line stores.csv', [
  'Code,Name,City,Address',
  '0012,Store 12,Leeds,14 Briggate',
  ...['Hull', 'York', 'Ripon', 'Selby', 'Otley'].map(
    (city, index) => `002${index},${city} Market Square,${city},${index + 3} High Street`
  ),
  '0030,,Whitby,',
]);

const openSalesUpload = async ({ page, request, t }, planFields) => {
  const { manager, plan, store } = await createPlanWorkspace(request, planFields);
  const addEntry = (offset, value) =>
    manager.post(`/plans/${plan.id}/entries`, { storeId: store.id, date: getDate(offset), value });
  await Promise.all([addEntry(-12, 309), addEntry(-7, 20)]);
  await openApp(page, manager.email);
  await pressButton(page, /Vitamin D3/);
  await pressButton(page, t('imports.sales.action'), { exact: true });
};

defineScene('sales-upload', [], async context => {
  const { page, t, capture } = context;
  await openSalesUpload(context);
  await capture('intro', { isWhole: true });
  await chooseFile(page, t('imports.choose'), WEEKLY_REPORT);
  await getText(page, t('imports.products.choose')).waitFor();
  await capture('products-question', { isWhole: true });
  await pressButton(page, t('imports.products.choose'));
  await page.getByRole('searchbox').fill('vitamin');
  await page.getByRole('checkbox', { name: t('common.selectMatches') }).click();
  await capture('products');
  await pressButton(page, t('common.doneSelecting', { count: 3 }));
  await getText(page, t('imports.modes.replace')).waitFor();
  await capture('mode-question');
  await getText(page, t('imports.modes.replace')).click();
  await capture('preview', { isWhole: true });
  await pressButton(page, `${t('imports.metrics.units')}:`);
  await capture('column-sheet');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('imports.commitSkipping', { count: 21, amount: 21, skipped: 2 }));
  await getText(page, t('imports.history.title'), { exact: true }).waitFor();
  await capture('plan', { isWhole: true });
  await openCardList(context, t('imports.history.title'));
  await pressButton(page, t('imports.undo.action'));
  await capture('undo');
  await pressButton(page, t('imports.undo.confirm'));
  await getText(page, t('imports.history.undone'), { exact: true }).waitFor();
  await capture('undone');
});

defineScene('sales-upload-questions', [], async context => {
  const { page, t, capture } = context;
  const year = getDate(0).slice(0, 4);
  await openSalesUpload(context, { startDate: `${year - 1}-01-01` });
  const report = buildCsv('ventas.csv', ['Tienda;Fecha;Cajas', `0012;02/03/${year - 1};3.000`]);
  await chooseFile(page, t('imports.choose'), report);
  await getText(page, t('imports.questions.columns.title')).waitFor();
  await capture('columns');
  await pressButton(page, `${t('imports.metrics.units')}:`);
  await page.getByRole('radio', { name: 'Cajas' }).click();
  await getText(page, t('imports.formats.dayFirst')).waitFor();
  await capture('formats', { isWhole: true });
});

defineScene('sales-upload-unchanged', [], async context => {
  const { page, t, capture } = context;
  await openSalesUpload(context);
  const report = buildCsv('sales.csv', ['Store,Date,Units', `0012,${getDate(-7)},20`]);
  await chooseFile(page, t('imports.choose'), report);
  await getText(page, t('imports.sales.unchanged')).waitFor();
  await capture('', { isWhole: true });
});

defineScene('sales-upload-not-saved', [], async context => {
  const { page, t, capture } = context;
  await openSalesUpload(context);
  const report = buildCsv('sales.csv', [
    'Store,Date,Type,Units',
    `0012,${getDate(-1)},Sale,20`,
    `0012,${getDate(-2)},Sale,£35`,
    `0012,${getDate(-3)},Return,2`,
  ]);
  await chooseFile(page, t('imports.choose'), report);
  await page.route(/imports$/, STATE_HANDLERS.error);
  await pressButton(page, t('imports.commitSkipping', { count: 1, amount: 1, skipped: 2 }));
  await page.getByRole('alert').first().waitFor();
  await capture('', { isWhole: true });
});

defineScene('sales-upload-demo', ['rep', 'coordinator'], async ({ page, t, capture }) => {
  await pressButton(page, /Vitamin D3/);
  await pressButton(page, t('imports.sales.action'), { exact: true });
  await capture('intro');
});

defineScene('sales-upload-failures', [], async context => {
  const { page, t, capture } = context;
  await openSalesUpload(context);
  await chooseFile(page, t('imports.choose'), buildCsv('report.xlsx', ['PK\u0003\u0004']));
  await getText(page, t('errors.file_damaged')).waitFor();
  await capture('damaged');
  await page.route(/preview/, STATE_HANDLERS['offline-empty']);
  await chooseFile(page, t('imports.chooseOther'), WEEKLY_REPORT);
  await getText(page, t('imports.failure.notSent')).waitFor();
  await capture('offline');
  await page.route(/preview/, STATE_HANDLERS.loading);
  await pressButton(page, t('common.retry'));
  await capture('sending', { isLoading: true });
});

// The history opens with the data of its card on the plan, so it has no first load of its own.
defineWorkspaceScene('upload-history', OFFICE_ROLES, async context => {
  const { page, t, role, workspace, user, capture } = context;
  const openHistory = () => openCardList(context, t('imports.history.title'));
  await createActivePlan(workspace);
  await openApp(page, user.email);
  await pressButton(page, /Vitamin D3/);
  for (const offset of [-2, -1]) {
    const report = buildCsv('sales.csv', ['Store,Date,Units', `0012,${getDate(offset)},20`]);
    await pressButton(page, t('imports.sales.action'), { exact: true });
    await chooseFile(page, t('imports.choose'), report);
    await pressButton(page, t('imports.commit', { count: 1, amount: 1 }));
  }
  await openHistory();
  await capture();
  if (role !== 'manager') return;

  await page.route(/imports$/, STATE_HANDLERS.error);
  await page.reload();
  await pressButton(page, /Vitamin D3/);
  await openHistory();
  await capture('refresh-failed');
  await goOffline(page);
  await capture('offline-cached');
  await page.route(/imports$/, STATE_HANDLERS['not-accessible']);
  await page.context().setOffline(false);
  await getText(page, t('common.loadFailure.locked.title')).waitFor();
  await capture('not-accessible');
});

defineScene('store-upload', [], async ({ page, request, t, capture }) => {
  await openApp(page, (await createPlanWorkspace(request)).manager.email);
  await openTab(page, t('common.tabs.chains'));
  await pressButton(page, /^North Line/);
  await capture('chain');
  await pressButton(page, t('imports.stores.title'));
  await capture('intro', { isWhole: true });
  await chooseFile(page, t('imports.choose'), STORE_LIST);
  await getText(page, t('imports.stores.new')).waitFor();
  await capture('preview', { isWhole: true });
  await pressButton(page, t('common.seeAll'));
  await capture('all-new-stores');
});
