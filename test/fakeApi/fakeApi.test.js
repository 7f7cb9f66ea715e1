import { OPERATIONS } from './contract';
import { HANDLERS } from './handlers';

test('the handlers are exactly the operations of the OpenAPI file', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(Object.keys(HANDLERS).sort()).toEqual(operationIds.sort());
});
