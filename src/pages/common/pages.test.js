import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addEntry } from '../../../test/fakeApi/handlers/sales';
import { openMessages } from '../../../test/messages';
import { createPlanWorkspace, openPlan } from '../../../test/planWorkspace';
import { pressText, renderApp, restartApp } from '../../../test/renderApp';

const LONG_PRODUCT = 'Vitamin D3 2000 IU orodispersible tablets, family pack of 180';

test('a name that fits the header is the page’s title', async () => {
  await openPlan(await createPlanWorkspace());

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Vitamin D3');
});

test('a name too long for the header has no line limit', async () => {
  await openPlan(await createPlanWorkspace({ plan: { product: LONG_PRODUCT } }));

  expect(screen.getByRole('heading', { name: LONG_PRODUCT })).not.toHaveProp('numberOfLines');
});

test('a page that is no longer accessible loses its main action', async () => {
  const workspace = await createPlanWorkspace();
  addEntry(workspace.db, { value: 36 });
  await openPlan(workspace);
  await pressText('See all');
  workspace.api.intercept('listPlanEntries', () => buildErrorResponse(404, 'not_found'));

  await pressText('Include voided');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Add sales entry')).toBeNull();
});

test('a page with its own offline message still reports a failed refresh', async () => {
  const workspace = await createPlanWorkspace();
  await renderApp(workspace);
  await openMessages();
  await pressText('New message');
  await screen.findByText('No one to message yet');
  workspace.api.intercept('listContacts', () => buildErrorResponse(500, 'server_error'));
  await restartApp(workspace);
  await openMessages();

  await pressText('New message');

  expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
});

test('a button shows no progress while its question is open', async () => {
  const workspace = await createPlanWorkspace();
  addEntry(workspace.db, { value: 36 });
  await openPlan(workspace);
  await pressText(/^Today · /);

  await pressText('Void');

  expect(screen.getByText('Void this entry?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Void', hidden: true })).not.toBeBusy();
});

describe('a list whose next page has failed', () => {
  const failNextPage = async () => {
    const workspace = await createPlanWorkspace();
    Array.from({ length: 51 }).forEach(() => addEntry(workspace.db, { value: 1 }));
    await openPlan(workspace);
    await pressText('See all');
    workspace.api.intercept('listPlanEntries', () => buildErrorResponse(500, 'server_error'));
    await pressText(/^(Load|Show) more/);
    await screen.findByText(/^Couldn’t load more/);
    return workspace;
  };

  test('does not call its rows stale', async () => {
    await failNextPage();

    expect(screen.queryByText(/^Couldn’t refresh/)).toBeNull();
  });

  test('retries that page', async () => {
    const { api } = await failNextPage();
    const callCount = api.getCalls('listPlanEntries').length;

    await pressText(/^Couldn’t load more/);

    expect(api.getCalls('listPlanEntries')[callCount].query.cursor).toBe('50');
  });
});
