import { act, fireEvent, screen } from '@testing-library/react-native';

import { addChain } from '../../../test/fakeApi/handlers/chains';
import { addPlan } from '../../../test/fakeApi/handlers/plans';
import { addStatisticsRows } from '../../../test/fakeApi/handlers/statistics';
import {
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';
import { DeviceError } from '../../utilities/DeviceError';

beforeEach(() => jest.setSystemTime(new Date('2027-03-18T09:14:00Z')));

/** North Line has Zinc at 45% and Iron at 90%; Green Cross has Saline at 10%, in euros. */
const createStatisticsWorkspace = async options => {
  const workspace = await createWorkspace(options);
  const { db, chain } = workspace;
  const plan = addPlan(db, { chainId: chain.id, product: 'Zinc' });
  addStatisticsRows(db, chain, { id: plan.id, product: 'Zinc', actual: 450 });
  addStatisticsRows(db, chain, { product: 'Iron', actual: 900 });
  const greenCross = addChain(db, { name: 'Green Cross' });
  addStatisticsRows(db, greenCross, { product: 'Saline', actual: 100, currency: 'EUR' });
  return workspace;
};

const navigateToStatistics = async () => {
  await pressLabel('More');
  await pressText('Statistics');
  await screen.findByText('Tasks completed');
};

const openStatistics = async workspace => {
  await renderApp(workspace);
  await navigateToStatistics();
};

const selectOption = async (chipLabel, optionLabel) => {
  await pressText(chipLabel);
  const option = await screen.findByRole('radio', { name: new RegExp(`^${optionLabel}`) });
  await act(async () => fireEvent.press(option));
};

const exportReport = async ({ platform }, label = 'Export PDF') => {
  await pressText(label);
  return platform.pdf.documents.at(-1);
};

const getLastQuery = ({ api }) => api.getCalls('getStatistics').at(-1).query;

const getProductOrder = () =>
  screen.getAllByText(/^(Zinc|Iron|Saline)$/).map(({ props }) => props.children);

describe('the page', () => {
  test('shows each task rate with its counts', async () => {
    const workspace = await createStatisticsWorkspace();
    workspace.db.taskStatistics.push({
      taskCount: 7,
      approvedCount: 3,
      onTimeCount: 2,
      completionPercent: 42.9,
      onTimePercent: 66.7,
    });

    await openStatistics(workspace);

    ['42.9%', '3 of 7 in this period', '66.7%', '2 of 3 completed'].forEach(text =>
      expect(screen.getByText(text)).toBeOnTheScreen()
    );
  });

  test('with no plans and no tasks has dashes and nothing to export', async () => {
    await openStatistics(await createWorkspace());

    expect(screen.getAllByText('–')).toHaveLength(2);
    expect(screen.getByText('No plans in this period')).toBeOnTheScreen();
    expect(screen.queryByText('Export PDF')).toBeNull();
  });

  test.each([
    ['Last month', '2027-02-01', '2027-02-28'],
    ['This quarter', '2027-01-01', '2027-03-31'],
    ['This year', '2027-01-01', '2027-12-31'],
  ])('asks for the dates of "%s"', async (label, startDate, endDate) => {
    const workspace = await createStatisticsWorkspace();
    await openStatistics(workspace);

    await selectOption('This month', label);

    expect(getLastQuery(workspace)).toEqual({ startDate, endDate });
  });

  test.each([
    ['after it', '2027-04-05'],
    ['over three years before it', '2023-04-05'],
  ])('moves the end of a custom period along with a start %s', async (_, date) => {
    const workspace = await createStatisticsWorkspace();
    await openStatistics(workspace);
    await selectOption('This month', 'Custom dates');

    await pressText('From 1 Mar');
    fireEvent.changeText(screen.getByTestId('date-picker'), date);
    await pressText('Done');

    expect(getLastQuery(workspace)).toEqual({ startDate: date, endDate: date });
  });

  test('with no plans leads a manager to a new plan', async () => {
    await openStatistics(await createWorkspace());

    await pressText('Create a plan');

    expect(await screen.findByRole('heading', { name: 'New plan' })).toBeOnTheScreen();
  });

  test('shows only the chosen plan', async () => {
    await openStatistics(await createStatisticsWorkspace());

    await selectOption('All plans', 'Iron');

    await screen.findByText('900 of 1,000 units');
    expect(screen.queryByText('Zinc')).toBeNull();
  });

  test('sorts by the pressed column', async () => {
    await openStatistics(await createStatisticsWorkspace());
    expect(getProductOrder()).toEqual(['Iron', 'Zinc', 'Saline']);

    await pressLabel('Sort by Plan');

    expect(getProductOrder()).toEqual(['Iron', 'Saline', 'Zinc']);
  });

  test('opens a plan from its row', async () => {
    await openStatistics(await createStatisticsWorkspace());

    await pressText('Zinc');

    expect(await screen.findByRole('heading', { name: 'Zinc' })).toBeOnTheScreen();
  });

  test('opens a chain from its row', async () => {
    await openStatistics(await createStatisticsWorkspace());
    await pressText('By chain');

    await pressText('Green Cross');

    expect(await screen.findByRole('heading', { name: 'Green Cross' })).toBeOnTheScreen();
  });

  test('offers a coordinator no chain filter', async () => {
    await openStatistics(await createWorkspace({ role: 'chain_coordinator' }));

    expect(screen.queryByText('All chains')).toBeNull();
  });

  test('is hidden from a store employee', async () => {
    await renderApp(await createWorkspace({ role: 'store_employee' }));

    await pressLabel('More');

    await screen.findByText('Profile');
    expect(screen.queryByText('Statistics')).toBeNull();
  });
});

describe('the report', () => {
  test('of one chain reaches the share sheet with only that chain’s rows', async () => {
    const workspace = await createStatisticsWorkspace();
    await openStatistics(workspace);
    await selectOption('All chains', 'North Line');

    const { html, uri } = await exportReport(workspace);

    expect(workspace.platform.share.sharedFiles).toEqual([
      { uri, name: 'North Line 2027-03-01 to 2027-03-31.pdf', mime: 'application/pdf' },
    ]);
    expect(html).toMatch(/Alder Pharma.*North Line.*Iron.*Zinc/s);
    expect(html).not.toMatch(/Green Cross|Saline/);
  });

  test('follows the table’s order', async () => {
    const workspace = await createStatisticsWorkspace();
    await openStatistics(workspace);
    await pressLabel('Sort by Plan');

    const { html } = await exportReport(workspace);

    expect(html.match(/Zinc|Iron|Saline/g)).toEqual(['Iron', 'Saline', 'Zinc']);
  });

  test('keeps users’ text as text', async () => {
    const workspace = await createWorkspace();
    const chain = addChain(workspace.db, { name: '<b>Ñ & Co</b>' });
    addStatisticsRows(workspace.db, chain, { product: '<script>"x"</script>' });
    await openStatistics(workspace);

    const { html } = await exportReport(workspace);

    expect(html).toContain('&lt;b&gt;Ñ &amp; Co&lt;/b&gt;');
    expect(html).not.toMatch(/<b>|<script>/);
  });

  test('names a coordinator’s own chain as its filter', async () => {
    const workspace = await createWorkspace({ role: 'chain_coordinator' });
    addStatisticsRows(workspace.db, workspace.chain);
    await openStatistics(workspace);

    const { html } = await exportReport(workspace);

    expect(html).not.toContain('All chains');
  });

  test('is in the app’s language', async () => {
    const deviceLocale = { languageCode: 'es', countryCode: 'ES' };
    const workspace = await createStatisticsWorkspace({ deviceLocale });
    await renderApp(workspace);
    await pressLabel('Más');
    await pressText('Estadísticas');

    const { html } = await exportReport(workspace, 'Exportar PDF');

    expect(html).toMatch(/Informe de ventas y tareas.*45,0/s);
  });

  test('works offline after a restart, and gives the age of its figures', async () => {
    const workspace = await createStatisticsWorkspace();
    await openStatistics(workspace);
    await setConnected(workspace, false);
    jest.setSystemTime(new Date('2027-03-20T16:00:00Z'));
    await restartApp(workspace);
    await navigateToStatistics();

    const { html } = await exportReport(workspace);

    expect(html).toMatch(/Created.*20 Mar 2027, 16:00.*Figures as of.*18 Mar 2027, 9:14.*Zinc/s);
  });

  test('shows progress, and is created once on a double tap', async () => {
    const workspace = await createStatisticsWorkspace();
    const createPdf = jest.spyOn(workspace.platform.pdf, 'createPdf');
    createPdf.mockReturnValue(new Promise(() => {}));
    await openStatistics(workspace);

    const button = screen.getByText('Export PDF');
    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    expect(screen.getByText('Creating PDF…')).toBeOnTheScreen();
    expect(createPdf).toHaveBeenCalledTimes(1);
  });

  test('that fails is explained and not shared', async () => {
    const workspace = await createStatisticsWorkspace();
    jest
      .spyOn(workspace.platform.pdf, 'createPdf')
      .mockRejectedValue(new DeviceError('pdf_failed'));
    await openStatistics(workspace);

    await pressText('Export PDF');

    expect(await screen.findByText(/The PDF couldn’t be created/)).toBeOnTheScreen();
    expect(workspace.platform.share.sharedFiles).toEqual([]);
  });

  test('can be exported again after the share sheet is dismissed', async () => {
    const workspace = await createStatisticsWorkspace();
    jest.spyOn(workspace.platform.share, 'shareFile').mockResolvedValueOnce({ isDismissed: true });
    await openStatistics(workspace);
    await pressText('Export PDF');
    expect(screen.queryByText(/couldn’t/)).toBeNull();

    await pressText('Export PDF');

    expect(workspace.platform.share.sharedFiles).toHaveLength(1);
  });
});
