import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addPlan } from '../../../test/fakeApi/handlers/plans';
import { fillField, pressLabel, pressText, renderApp } from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const SALES = 'Branch,Day,Qty,Net\nStore 12,2027-03-08,300,1\nStore 12,2027-03-09,150,2';
const NO_SUMMARY = { rows: null, summary: null };

/** `getChanges(preview, body)` returns the fields in which the preview differs from the fake's. */
const openPreview = async ({ content = SALES, getChanges = () => ({}) } = {}) => {
  const workspace = await createWorkspace({ role: 'chain_coordinator' });
  addPlan(workspace.db, {});
  workspace.api.intercept('previewSalesImport', async (respond, { body }) => {
    const preview = await respond().json();
    return Response.json({ ...preview, ...getChanges(preview, body) });
  });
  workspace.platform.filePicker.enqueueResult({ name: 'week 11.csv', content });
  await renderApp(workspace);
  await pressText('Vitamin D3');
  await pressText('Upload');
  await pressText('Choose a file');
  await screen.findByText('Check your upload');
  return workspace;
};

const getCommits = ({ api }) => api.getCalls('createSalesImport').map(({ body }) => body);

test('the preview shows fulfilment before and after, and commits nothing', async () => {
  const workspace = await openPreview();

  expect(screen.getByLabelText('Fulfilment goes from 0.0% to 45.0%')).toBeOnTheScreen();
  expect(getCommits(workspace)).toEqual([]);
});

test('a row to fix is named, and the button says that it is skipped', async () => {
  const workspace = await openPreview({ content: `${SALES}\n0931,2027-03-09,5,3` });
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/no store with the code or name “0931”/)).toBeOnTheScreen();

  await pressText('Upload 2 rows, skip 1');

  expect(getCommits(workspace)).toMatchObject([{ skipInvalidRows: 'true' }]);
});

test('a changed column is used by the commit', async () => {
  const workspace = await openPreview();
  await pressLabel('Units: Qty');
  await pressText('Net');

  await pressText('Upload 2 rows');

  expect(getCommits(workspace)).toMatchObject([{ valueColumn: 'Net' }]);
});

test.each([
  ['week 11.csv', 'Units: Net'],
  ['week 12.csv', 'Units: Qty'],
])('after a column change, picking %s shows %s', async (name, expectedLabel) => {
  const { platform } = await openPreview();
  await pressLabel('Units: Qty');
  await pressText('Net');
  await screen.findByLabelText('Units: Net');
  platform.filePicker.enqueueResult({ name, content: `${SALES}\nStore 12,2027-03-10,5,3` });

  await pressLabel('Choose another file');

  await screen.findByText('Upload 3 rows');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('an ambiguous number blocks the upload until it is answered', async () => {
  const numberExample = { text: '3.000', withPoint: 3, withComma: 3000 };
  const question = { questions: ['decimal_separator'], decimalSeparator: null, ...NO_SUMMARY };
  const workspace = await openPreview({
    getChanges: (_preview, body) => ({ numberExample, ...(!body.decimalSeparator && question) }),
  });
  expect(screen.getByText('Answer to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Upload 2 rows')).toBeNull();

  await pressText('3.000 is 3000');
  await pressText('Upload 2 rows');

  expect(getCommits(workspace)).toMatchObject([{ decimalSeparator: ',' }]);
});

test('the results of a product search can be ticked at once', async () => {
  const names = ['Zinc 10', 'Zinc 25', ...[...'ABCDEFG'].map(letter => `Vitamin ${letter}`)];
  const products = names.map(name => ({ name, rowCount: 1, isIncluded: false }));
  const { api } = await openPreview({
    getChanges: () => ({ products, questions: ['products'], ...NO_SUMMARY }),
  });
  await pressText('Choose products');
  await fillField('Search', 'zinc');

  await pressText('Select all results');
  await pressText('Done (2)');

  const { body } = api.getCalls('previewSalesImport').at(-1);
  expect(body.includedProducts.split(/\r?\n/)).toEqual(['Zinc 10', 'Zinc 25']);
});

test('choosing Add shows its fulfilment and commits that mode', async () => {
  const workspace = await openPreview({
    getChanges: ({ summary }) => ({
      questions: ['mode'],
      summary: {
        ...summary,
        overlapCount: 1,
        byDefault: null,
        ifAdded: { ...summary.ifAdded, addedCount: 1, fulfilmentPercent: 60 },
      },
    }),
  });

  await pressText(/^Add: /);
  expect(screen.getByText('60.0%')).toBeOnTheScreen();
  await pressText('Upload 2 rows');

  expect(getCommits(workspace)).toMatchObject([{ mode: 'add' }]);
});

test('a retry after a lost response repeats the same id', async () => {
  const workspace = await openPreview();
  const stopIntercepting = workspace.api.intercept('createSalesImport', respond => {
    respond();
    throw new TypeError('Network request failed');
  });
  await pressText('Upload 2 rows');
  await screen.findByText(/Check your connection/);
  stopIntercepting();

  await pressText('Upload 2 rows');

  expect(await screen.findByText('2 figures uploaded')).toBeOnTheScreen();
  expect(workspace.db.imports).toHaveLength(1);
});

test('a double tap commits once', async () => {
  const workspace = await openPreview();
  const button = screen.getByText('Upload 2 rows');

  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  await screen.findByText('2 figures uploaded');
  expect(getCommits(workspace)).toHaveLength(1);
});

test('a commit that meets changed figures checks the file again', async () => {
  const { api } = await openPreview();
  api.intercept('createSalesImport', () => buildErrorResponse(422, 'upload_question_open'));

  await pressText('Upload 2 rows');

  expect(await screen.findByText(/Something changed since the check/)).toBeOnTheScreen();
  expect(api.getCalls('previewSalesImport')).toHaveLength(2);
});
