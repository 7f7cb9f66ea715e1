// Sets up plans through the real API, and enters sales through the app.

import { addDays, getDateInZone } from '../../../src/utilities/dates';
import { fillField, pressButton } from './app';

/** Returns the date that is `dayOffset` days from today in the test organisation's zone. */
export const getDate = (dayOffset = 0) => addDays(getDateInZone('Europe/London'), dayOffset);

/** Publishes a plan that takes entries: by default, for 1,000 units and on its day 10 of 31. */
export const createActivePlan = async ({ manager, chain }, fields) => {
  const { id } = await manager.post('/plans', {
    chainId: chain.id,
    product: 'Vitamin D3',
    metric: 'units',
    target: 1000,
    startDate: getDate(-9),
    endDate: getDate(21),
    ...fields,
  });
  const activatePlan = () => manager.post(`/plans/${id}/status`, { status: 'active' });
  const plan = await activatePlan();
  return plan.status === 'closed' ? activatePlan() : plan;
};

/** Adds `value` units from Plan detail, with the form's default store and date. */
export const enterSales = async (page, value) => {
  await pressButton(page, 'Add sales entry');
  await fillField(page, 'Units sold', value);
  await pressButton(page, 'Save', { exact: true });
  await page.getByRole('textbox', { name: 'Units sold' }).waitFor({ state: 'detached' });
};
