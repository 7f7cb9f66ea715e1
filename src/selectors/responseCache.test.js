import { selectCachedResponse } from './responseCache';

const PLAN_QUERY = { cacheKey: 'getPlan("plan-1")', endpointName: 'getPlan', args: 'plan-1' };

test('a record’s copy from a list keeps its identity when another response is cached', () => {
  const responseCache = {
    'getDashboard(undefined)': { data: { plans: [{ id: 'plan-1' }] }, fetchedAt: 1 },
  };
  const nextCache = { ...responseCache, 'countTasks({})': { data: {}, fetchedAt: 2 } };

  const copy = selectCachedResponse({ responseCache }, PLAN_QUERY);

  expect(copy).toEqual({ data: { id: 'plan-1' }, fetchedAt: 1 });
  expect(selectCachedResponse({ responseCache: nextCache }, PLAN_QUERY)).toBe(copy);
});
