import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { addStore } from '../../../test/fakeApi/handlers/chains';
import { addEntry } from '../../../test/fakeApi/handlers/sales';
import { createPlanWorkspace, openPlan } from '../../../test/planWorkspace';
import { fillField, pressLabel, pressText, setConnected } from '../../../test/renderApp';
import { setWindow } from '../../../test/window';
import * as cardModule from '../../widgets/Card';
import * as axesModule from '../../widgets/chart/ChartAxes';
import * as pageModule from '../common/Page';

/** Store 12 sold 300 on 1 March, Harbour Road 150 on 10 March, and Market Square nothing. */
const openPlanWithSales = async plan => {
  const workspace = await createPlanWorkspace({ plan });
  const { db, chain } = workspace;
  addStore(db, { chainId: chain.id, name: 'Market Square' });
  const harbourRoad = addStore(db, { chainId: chain.id, name: 'Harbour Road' });
  addEntry(db, { date: '2027-03-01', value: 300 });
  addEntry(db, { date: '2027-03-10', value: 150, storeId: harbourRoad.id });
  await openPlan(workspace);
  return workspace;
};

describe('chart', () => {
  const layOutChart = async () => {
    const layout = { width: 340, height: 176 };
    fireEvent(await screen.findByTestId('chart-frame'), 'layout', { nativeEvent: { layout } });
    return screen.getByRole('adjustable');
  };

  const dragAcrossChart = (...positions) => {
    const drag = createGestureController('chart-drag');
    act(() => drag.begin());
    act(() => drag.activate({ x: 200 }));
    positions.forEach(x => act(() => drag.update({ x })));
    act(() => drag.end());
  };

  afterEach(() => jest.restoreAllMocks());

  test('dragging re-renders only the selection', async () => {
    const renderSpies = [
      jest.spyOn(pageModule, 'Page'),
      jest.spyOn(cardModule, 'Card'),
      jest.spyOn(axesModule, 'ChartAxes'),
    ];
    const countRenders = () => renderSpies.map(spy => spy.mock.calls.length);
    await openPlanWithSales();
    await layOutChart();
    const renderCounts = countRenders();

    dragAcrossChart(150, 100, 0);

    expect(screen.getByText('Mon 1 March · 300 units')).toBeOnTheScreen();
    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });

  test('the selected day leads to its entries', async () => {
    await openPlanWithSales();
    await layOutChart();
    dragAcrossChart(0);

    await pressText('Entries');

    expect(await screen.findByText('1 Mar · You')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour Road')).toBeNull();
  });

  test('a target line without room for its label has a legend', async () => {
    await openPlanWithSales({ endDate: '2027-03-10' });

    await layOutChart();

    expect(screen.getByText('Target 100 a day')).toBeOnTheScreen();
  });

  test('a weekly axis ends on the plan’s last day', async () => {
    await openPlanWithSales({ endDate: '2027-07-31' });

    await layOutChart();

    const labels = screen.UNSAFE_getAllByType(axesModule.ChartLabel);
    expect(labels.map(({ props }) => props.children)).toContain('31 Jul');
  });

  test('a screen reader gets a summary', async () => {
    await openPlanWithSales();

    expect(await layOutChart()).toHaveAccessibleName(
      'Sales chart, 1–31 March. Total: 450 units. Highest: 300 units, Mon 1 March.'
    );
  });

  test('a screen reader steps from day to day', async () => {
    await openPlanWithSales();
    const chart = await layOutChart();

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Tue 9 March: No figures' });
  });

  test('the running total opens on the forecast', async () => {
    await openPlanWithSales({ forecastValue: 1395 });

    await pressText('Running total');

    expect(screen.getByText('At this pace, by 31 March · 1,395 units')).toBeOnTheScreen();
  });
});

describe('store table', () => {
  const expectStoreOrder = names =>
    waitFor(() => {
      const rows = screen.getAllByLabelText(/, Share: /);
      expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual(names);
    });

  test('after a sort that fails offline, the cached order can be chosen again', async () => {
    const workspace = await openPlanWithSales();
    await pressText('All 3');
    await setConnected(workspace, false);
    await pressLabel('Sort by Store');

    await pressLabel('Sort by Units');

    await expectStoreOrder(['Store 12', 'Harbour Road', 'Market Square']);
  });

  test('with large text it is sorted from a menu', async () => {
    setWindow({ fontScale: 2 });
    await openPlanWithSales();

    fireEvent.press((await screen.findAllByText('Units'))[0]);
    await pressText('Store');

    await expectStoreOrder(['Harbour Road', 'Market Square', 'Store 12']);
  });

  test('with large text an arrow reverses the order', async () => {
    setWindow({ fontScale: 2 });
    await openPlanWithSales();

    await pressLabel(/^Units, sorted/);

    await expectStoreOrder(['Harbour Road', 'Store 12', 'Market Square']);
  });

  test.each([
    [
      'Store',
      ['Harbour Road', 'Market Square', 'Store 12'],
      ['Store 12', 'Market Square', 'Harbour Road'],
    ],
    [
      'Share',
      ['Store 12', 'Harbour Road', 'Market Square'],
      ['Harbour Road', 'Store 12', 'Market Square'],
    ],
    [
      'Last entry',
      ['Harbour Road', 'Store 12', 'Market Square'],
      ['Store 12', 'Harbour Road', 'Market Square'],
    ],
  ])('sorts by %s both ways, with missing values last', async (label, order, reversedOrder) => {
    await openPlanWithSales();

    await pressLabel(`Sort by ${label}`);
    await expectStoreOrder(order);
    await pressLabel(new RegExp(`^${label}, sorted`));
    await expectStoreOrder(reversedOrder);
  });

  test('Plan detail names the stores with no recent figures', async () => {
    await openPlanWithSales();

    expect(await screen.findByText('Store 12, Market Square')).toBeOnTheScreen();
  });

  test('the warning opens the stores with no recent figures', async () => {
    await openPlanWithSales();

    await pressText('2 stores have reported nothing for 7 days');

    await expectStoreOrder(['Store 12', 'Market Square']);
  });

  test('a row opens its store, where the entry form is filled in', async () => {
    await openPlanWithSales();

    await pressLabel(/^Harbour Road, Units: 150/);
    await screen.findByText('Share of sales');
    await pressText('Add sales entry');

    expect(await screen.findByLabelText('Store: Harbour Road')).toBeOnTheScreen();
  });
});

describe('entry', () => {
  const openEntry = async () => {
    const workspace = await openPlanWithSales();
    await pressText('1 Mar · You');
    return workspace;
  };

  test('a correction keeps the earlier value in the history', async () => {
    await openEntry();

    await pressText('Correct');
    await fillField('Units sold', '30');
    await pressText('Save');

    expect(await screen.findByText('Corrected from 300 to 30 units')).toBeOnTheScreen();
    expect(screen.getByText('Entered as 300 units')).toBeOnTheScreen();
  });

  test('a voided entry leaves the plan’s fulfilment', async () => {
    await openEntry();

    await pressText('Void');
    await pressText('Void entry');
    await screen.findByText(/no longer counts/);
    await pressLabel('Back');

    expect(await screen.findByText('15.0%')).toBeOnTheScreen();
  });
});
