import { expect, it } from 'vitest';
import { OPERATIONS } from './operations';
import { SAMPLES } from './samples';

it('has one sample for each operation of the OpenAPI file', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);
  expect(Object.keys(SAMPLES).sort()).toEqual(operationIds.sort());
});
