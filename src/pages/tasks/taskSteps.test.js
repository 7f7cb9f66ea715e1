import { buildTaskSteps } from './taskSteps';

const getStates = steps => steps.map(({ state }) => state);

test('the steps before the current one are done', () => {
  expect(getStates(buildTaskSteps('submitted', []))).toEqual([
    'done',
    'done',
    'current',
    'upcoming',
  ]);
});

test('a rejection takes the place of the submission', () => {
  expect(buildTaskSteps('rejected', [])[2]).toEqual({ status: 'rejected', state: 'current' });
});

test('a cancelled task shows only the steps that it reached', () => {
  const steps = buildTaskSteps('cancelled', ['in_progress', 'cancelled']);

  expect(getStates(steps)).toEqual(['done', 'done', 'upcoming', 'current']);
});
