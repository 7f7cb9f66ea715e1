import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addStore } from '../../../test/fakeApi/handlers/chains';
import { addEntry } from '../../../test/fakeApi/handlers/sales';
import { createPlanWorkspace, openPlan } from '../../../test/planWorkspace';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';

const openForm = async workspace => {
  await openPlan(workspace);
  await pressText('Add sales entry');
  await screen.findByLabelText(/^Store: Store 12/);
  return workspace;
};

const saveValue = async (text, buttonLabel = 'Save') => {
  await fillField('Units sold', text);
  await pressText(buttonLabel);
};

const pickDate = async date => {
  await pressLabel(/^Date:/);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await pressText('Done');
};

const expectSavedValues = ({ db }, values) =>
  waitFor(() => expect(db.entries.map(({ value }) => value)).toEqual(values));

test('a double tap on Save adds one entry', async () => {
  const workspace = await openForm(await createPlanWorkspace());
  await fillField('Units sold', '300');

  const button = screen.getByText('Save');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

  await screen.findByText('30.0%');
  expect(workspace.api.getCalls('addEntry')).toHaveLength(1);
});

test('12,5 on a keypad with a decimal comma is 12.5', async () => {
  const deviceLocale = { decimalSeparator: ',' };
  const workspace = await openForm(await createPlanWorkspace({ deviceLocale }));

  await saveValue('12,5');

  await expectSavedValues(workspace, [12.5]);
});

test('an amount that other countries read differently is read back', async () => {
  await openForm(await createPlanWorkspace());

  await fillField('Units sold', '1,250');

  expect(screen.getByText('Read as 1250.')).toBeOnTheScreen();
});

test('the form says what the chosen day already has', async () => {
  const workspace = await createPlanWorkspace();
  addEntry(workspace.db, { date: '2027-03-09', value: 20 });
  await openForm(workspace);

  await pressText('Yesterday');

  expect(await screen.findByText(/Adds to the 20 units already entered/)).toBeOnTheScreen();
});

test('Save and add next keeps the form open for another entry', async () => {
  const workspace = await openForm(await createPlanWorkspace());

  await saveValue('300', 'Save and add next');
  expect(screen.getByLabelText('Units sold')).toHaveDisplayValue('');
  await saveValue('150');

  await expectSavedValues(workspace, [300, 150]);
});

test('the form remembers the last store', async () => {
  const workspace = await createPlanWorkspace();
  addStore(workspace.db, { chainId: workspace.chain.id, name: 'Harbour Road' });
  await openPlan(workspace);
  await pressText('Add sales entry');
  await pressLabel(/^Store:/);
  await pressText('Harbour Road');
  await saveValue('5');

  await pressText('Add sales entry');

  expect(await screen.findByLabelText(/^Store: Harbour Road/)).toBeOnTheScreen();
});

describe('checks before queueing', () => {
  const openFormUntilApril = async () => {
    const workspace = await openForm(await createPlanWorkspace());
    jest.setSystemTime(new Date('2027-04-02T12:00:00Z'));
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    return workspace;
  };

  test('a date outside the period is reported before the plan’s status', async () => {
    await openFormUntilApril();

    await pickDate('2027-04-02');
    await saveValue('5');

    expect(await screen.findByText(/^2 April is outside this plan/)).toBeOnTheScreen();
    expect(screen.queryByText(/This plan is closed/)).toBeNull();
  });

  test('a plan past its close date takes no entry', async () => {
    const workspace = await openFormUntilApril();

    await saveValue('5');

    expect(await screen.findByText(/This plan is closed/)).toBeOnTheScreen();
    expect(workspace.api.getCalls('addEntry')).toEqual([]);
  });

  test('declining a future date keeps the input and sends nothing', async () => {
    const workspace = await openForm(await createPlanWorkspace());
    await pickDate('2027-03-20');
    await saveValue('5');

    await pressText('Go back');

    expect(screen.getByLabelText('Units sold')).toHaveDisplayValue('5');
    expect(workspace.api.getCalls('addEntry')).toEqual([]);
  });

  test('a value above the whole target is saved once confirmed', async () => {
    const workspace = await openForm(await createPlanWorkspace());
    await saveValue('1001');

    await pressText('Save anyway');

    await expectSavedValues(workspace, [1001]);
  });
});

describe('queue', () => {
  test('a plan that was only prefetched takes an entry offline', async () => {
    const workspace = await createPlanWorkspace();
    await renderApp(workspace);
    await waitFor(() => expect(workspace.api.getCalls('listPlanEntries')).toHaveLength(1));
    await setConnected(workspace, false);
    await restartApp(workspace);

    await pressText('Vitamin D3');
    await pressText('Add sales entry');
    await saveValue('36');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('+36 units pending')).toBeOnTheScreen();
    expect(screen.getByText('0.0%')).toBeOnTheScreen();
  });

  test('on reconnecting, a pending entry joins the server’s figure', async () => {
    const workspace = await openForm(await createPlanWorkspace());
    await setConnected(workspace, false);
    await saveValue('300');

    await setConnected(workspace, true);

    expect(await screen.findByText('30.0%')).toBeOnTheScreen();
    expect(screen.queryByText(/pending/i)).toBeNull();
  });

  const refuseFirstOfTwoEntries = async () => {
    const workspace = await openForm(await createPlanWorkspace());
    await setConnected(workspace, false);
    await saveValue('300', 'Save and add next');
    await saveValue('150');
    const restore = workspace.api.intercept('addEntry', (respond, { body }) =>
      body.value === 300
        ? buildErrorResponse(422, 'store_not_in_plan', { store: 'Store 12' })
        : respond()
    );
    await setConnected(workspace, true);
    await screen.findByText('1 entry not sent');
    restore();
    return workspace;
  };

  test('a refused entry stays with its reason, and the next one is sent', async () => {
    await refuseFirstOfTwoEntries();

    expect(await screen.findByText('15.0%')).toBeOnTheScreen();
    expect(screen.getByText('Store 12 isn’t part of this plan.')).toBeOnTheScreen();
  });

  test('Retry sends a refused entry again', async () => {
    await refuseFirstOfTwoEntries();

    await pressText('Retry');

    expect(await screen.findByText('45.0%')).toBeOnTheScreen();
  });

  test('Discard removes a refused entry', async () => {
    await refuseFirstOfTwoEntries();

    await pressText('Discard');
    await pressText('Discard');

    await waitFor(() => expect(screen.queryByText('1 entry not sent')).toBeNull());
  });
});
