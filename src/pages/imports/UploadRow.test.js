import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addImport } from '../../../test/fakeApi/handlers/imports';
import { addPlan } from '../../../test/fakeApi/handlers/plans';
import { addEntry } from '../../../test/fakeApi/handlers/sales';
import { pressLabel, pressText, renderApp } from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const openPlanWithUploads = async () => {
  const workspace = await createWorkspace();
  const { id: planId } = addPlan(workspace.db, {});
  addEntry(workspace.db, { value: 140 });
  addImport(workspace.db, { planId, fileName: 'week 9.csv' });
  addImport(workspace.db, { planId, fileName: 'week 10.csv' });
  await renderApp(workspace);
  await pressLabel('Plans');
  await pressText('Vitamin D3');
  await screen.findByText('week 10.csv');
  return workspace;
};

test('only the latest upload offers Undo, which names its consequence', async () => {
  await openPlanWithUploads();
  expect(screen.getAllByText('Undo')).toHaveLength(1);

  await pressText('Undo');

  expect(screen.getByText('Undo week 10.csv?')).toBeOnTheScreen();
  expect(screen.getByText('Its 7 figures are removed from the plan.')).toBeOnTheScreen();
});

test('an undone upload stays in the list', async () => {
  await openPlanWithUploads();

  await pressText('Undo');
  await pressText('Undo upload');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});

test('a refused undo gives its reason', async () => {
  const { api } = await openPlanWithUploads();
  api.intercept('undoSalesImport', () => buildErrorResponse(409, 'upload_entries_changed'));

  await pressText('Undo');
  await pressText('Undo upload');

  expect(await screen.findByText(/has been changed since/)).toBeOnTheScreen();
});
