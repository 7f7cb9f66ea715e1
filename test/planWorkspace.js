import { screen } from '@testing-library/react-native';

import { addPlan } from './fakeApi/handlers/plans';
import { pressLabel, pressText, renderApp } from './renderApp';
import { createWorkspace } from './workspace';

/** A workspace on 10 March 2027 with `plan`: by default Vitamin D3, 1,000 units, 1–31 March. */
export const createPlanWorkspace = async ({ plan: planFields, ...options } = {}) => {
  jest.setSystemTime(new Date('2027-03-10T12:00:00Z'));
  const workspace = await createWorkspace(options);
  return { ...workspace, plan: addPlan(workspace.db, planFields) };
};

/** Starts the app and opens the detail of `workspace.plan`, which the Dashboard lists if active. */
export const openPlan = async workspace => {
  await renderApp(workspace);
  if (workspace.plan.status !== 'active') await pressLabel('Plans');
  await pressText(workspace.plan.product);
  await screen.findByText(/^North Line · All stores · /);
};
