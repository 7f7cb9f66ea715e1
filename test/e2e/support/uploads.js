import { addDays, getDateInZone } from '../../../src/utilities/dates';
import { createWorkspace } from './api';

/** Returns the date `offset` days from today in the workspace's time zone. */
export const getDate = offset => addDays(getDateInZone('Europe/London'), offset);

export const buildCsv = (name, lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

/** Resolves to a `createWorkspace` result with the active `plan` Vitamin D3, on day 18 of 31. */
export const createPlanWorkspace = async (request, fields) => {
  const workspace = await createWorkspace(request);
  const plan = await workspace.manager.post('/plans', {
    chainId: workspace.chain.id,
    product: 'Vitamin D3',
    metric: 'units',
    target: 1000,
    startDate: getDate(-17),
    endDate: getDate(13),
    ...fields,
  });
  await workspace.manager.post(`/plans/${plan.id}/status`, { status: 'active' });
  return { ...workspace, plan };
};
