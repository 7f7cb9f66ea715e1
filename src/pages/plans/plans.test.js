import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addChain } from '../../../test/fakeApi/handlers/chains';
import { addPlan } from '../../../test/fakeApi/handlers/plans';
import { addEntry } from '../../../test/fakeApi/handlers/sales';
import { createPlanWorkspace, openPlan } from '../../../test/planWorkspace';
import { fillField, pressLabel, pressText, renderApp, restartApp } from '../../../test/renderApp';

const openPlanWithSales = async (entry, plan) => {
  const workspace = await createPlanWorkspace({ plan });
  addEntry(workspace.db, entry);
  await openPlan(workspace);
  return workspace;
};

const chooseMenuAction = async label => {
  await pressLabel('More actions');
  await pressText(label);
};

const openNewPlan = async workspace => {
  await renderApp(workspace);
  await pressLabel('Plans');
  await pressText('New plan');
};

const fillNewPlan = async (target = '2500') => {
  const workspace = await createPlanWorkspace();
  await openNewPlan(workspace);
  await pressLabel(/^Chain:/);
  await pressText('North Line');
  await fillField('Product line', 'Zinc');
  await fillField('Target', target);
  return workspace;
};

describe('summary', () => {
  test('9,996 of 10,000 reads 100.0% but is not reached', async () => {
    const workspace = await createPlanWorkspace({ plan: { target: 10_000 } });
    addEntry(workspace.db, { value: 9996 });

    await renderApp(workspace);

    expect(await screen.findByText('100.0%')).toBeOnTheScreen();
    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  test('a gap of less than one unit is not rounded to 0', async () => {
    await openPlanWithSales({ value: 3225 }, { target: 10_000 });

    expect(screen.getByText('0.806 units behind pace')).toBeOnTheScreen();
  });

  test('an exceeded target shows more than 100% and the surplus', async () => {
    await openPlanWithSales({ value: 1042 });

    expect(screen.getByText('104.2%')).toBeOnTheScreen();
    expect(screen.getByText('42 units over target')).toBeOnTheScreen();
  });

  test('figures older than yesterday give their date', async () => {
    await openPlanWithSales({ value: 10, date: '2027-03-07' });

    expect(screen.getByText('Figures through 7 Mar')).toBeOnTheScreen();
  });

  test('a cached plan renders while the server has not answered', async () => {
    const workspace = await openPlanWithSales({ value: 450 });
    ['getDashboard', 'getPlan'].forEach(operationId =>
      workspace.api.intercept(operationId, () => new Promise(() => {}))
    );

    await restartApp(workspace);
    await pressText('Vitamin D3');

    expect(screen.getByText('127 units ahead of pace')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('a rep is offered none of a manager’s', async () => {
    await openPlan(await createPlanWorkspace({ role: 'rep' }));

    expect(screen.queryByLabelText('More actions')).toBeNull();
  });

  test('a closed plan offers Reopen in place of Add sales entry', async () => {
    await openPlan(await createPlanWorkspace());

    await chooseMenuAction('Close plan');
    await pressText('Close plan');

    expect(await screen.findByText('Reopen plan')).toBeOnTheScreen();
    expect(screen.queryByText('Add sales entry')).toBeNull();
  });

  test('publishing a draft that has ended offers to reopen it', async () => {
    const plan = { status: 'draft', startDate: '2027-02-01', endDate: '2027-02-28' };
    await openPlan(await createPlanWorkspace({ plan }));

    await pressText('Publish');
    await pressText('Reopen');

    expect(await screen.findByText('Reopened for late figures until 17 March.')).toBeOnTheScreen();
  });

  test('a deleted draft leaves the list', async () => {
    await openPlan(await createPlanWorkspace({ plan: { status: 'draft' } }));

    await chooseMenuAction('Delete draft');
    await pressText('Delete');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  test('a copy is saved for the next month', async () => {
    const workspace = await createPlanWorkspace();
    await openPlan(workspace);

    await chooseMenuAction('Copy to next period');
    await pressText('Save draft');

    expect(await screen.findByText('North Line · All stores · 1–\u206030 April')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('the only chain is chosen already', async () => {
    await openNewPlan(await createPlanWorkspace());

    expect(await screen.findByLabelText('Chain: North Line')).toBeOnTheScreen();
  });

  test('the preselected chain is not an edit to discard', async () => {
    await openNewPlan(await createPlanWorkspace());
    await screen.findByLabelText('Chain: North Line');

    await pressLabel('Close');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('one of several chains is not chosen', async () => {
    const workspace = await createPlanWorkspace();
    addChain(workspace.db, { name: 'CityMed' });
    await openNewPlan(workspace);

    await pressText('Publish');

    expect(await screen.findByText('Choose a chain.')).toBeOnTheScreen();
  });

  test('a double tap on Publish creates one plan', async () => {
    const workspace = await fillNewPlan();

    const button = screen.getByText('Publish');
    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    await screen.findByText('Plan published');
    expect(workspace.api.getCalls('createPlan')).toHaveLength(1);
  });

  test('a retry after a failed request sends the same id', async () => {
    const { api } = await fillNewPlan();
    api.intercept('createPlan', () => buildErrorResponse(500, 'server_error'));

    await pressText('Save draft');
    await waitFor(() => expect(api.getCalls('createPlan')).toHaveLength(1));
    await pressText('Save draft');

    await waitFor(() => expect(api.getCalls('createPlan')).toHaveLength(2));
    const [firstId, secondId] = api.getCalls('createPlan').map(({ body }) => body.id);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  test('a plan that could not be published opens as a draft', async () => {
    const workspace = await fillNewPlan();
    workspace.api.intercept('changePlanStatus', () => buildErrorResponse(500, 'server_error'));

    await pressText('Publish');

    expect(await screen.findByText(/Only managers can see this draft/)).toBeOnTheScreen();
  });

  test('a target of 0 is refused beside its field', async () => {
    await fillNewPlan('0');

    await pressText('Publish');

    expect(await screen.findByText('The target must be more than 0.')).toBeOnTheScreen();
  });

  test('a suggested product and a period shortcut fill their fields', async () => {
    const workspace = await fillNewPlan();

    await fillField('Product line', 'vit');
    await pressText('Vitamin D3');
    await pressText('Next quarter');
    await pressText('Save draft');

    await screen.findByText('Draft saved');
    expect(workspace.db.plans[1]).toMatchObject({
      product: 'Vitamin D3',
      startDate: '2027-04-01',
      endDate: '2027-06-30',
    });
  });

  test('an edit names the copy that it was made from', async () => {
    const workspace = await createPlanWorkspace();
    await openPlan(workspace);

    await chooseMenuAction('Edit plan');
    await fillField('Target', '1200');
    await pressText('Save');

    await screen.findByText('Plan saved');
    expect(workspace.api.getCalls('updatePlan')[0].body).toMatchObject({
      target: 1200,
      expectedUpdatedAt: workspace.plan.updatedAt,
    });
  });
});

describe('lists', () => {
  test('the on-track count leaves out a plan that has not started', async () => {
    const workspace = await createPlanWorkspace();
    addPlan(workspace.db, { product: 'Zinc', startDate: '2027-04-01', endDate: '2027-04-30' });

    await renderApp(workspace);

    expect(await screen.findByText('0 of 1 on track')).toBeOnTheScreen();
  });

  test('Store detail says that a chain plan’s figures are those of all stores', async () => {
    await renderApp(await createPlanWorkspace());

    await pressLabel('Chains');
    await pressText('North Line');
    await pressText('Store 12');

    expect(await screen.findByText(/^All stores · /)).toBeOnTheScreen();
  });

  test('the status filter narrows the Plans tab', async () => {
    const workspace = await createPlanWorkspace();
    addPlan(workspace.db, { product: 'Zinc', status: 'draft' });
    await renderApp(workspace);
    await pressLabel('Plans');

    await pressText('All statuses');
    await pressText('Draft');

    await screen.findByText('Zinc');
    await waitFor(() => expect(screen.queryByText('Vitamin D3')).toBeNull());
  });

  test('a store employee has no Plans tab', async () => {
    await renderApp(await createPlanWorkspace({ role: 'store_employee' }));

    expect(screen.queryByLabelText('Plans')).toBeNull();
  });

  test('Store detail shows the store’s plans and entries', async () => {
    const workspace = await createPlanWorkspace();
    addEntry(workspace.db, { value: 36 });
    await renderApp(workspace);

    await pressLabel('Chains');
    await pressText('North Line');
    await pressText('Store 12');

    expect(await screen.findByText('36 units')).toBeOnTheScreen();
    expect(await screen.findByText('36 of 1,000 units')).toBeOnTheScreen();
  });
});
