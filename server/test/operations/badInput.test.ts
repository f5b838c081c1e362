import { inspect } from 'node:util';
import { assert, describe, expect, it } from 'vitest';
import { createEmailAddress } from '../factories/accounts';
import { anonymousClient, getLatestSignInCode } from '../testServer';
import { isId, listBadValues, listRandomValues } from './badValues';
import { createConsortium } from './consortium';
import {
  createSampleRequest,
  SAMPLED_OPERATIONS,
  setUpOperations,
  type SampledOperation,
} from './operations';
import { listFields, replaceField, type Field } from './requestFields';
import type { SampleRequest } from './sample';

interface TestCase extends SampledOperation {
  validRequest: SampleRequest;
  changes: Field[];
}

const SEED = 20_260_301;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

// A refused request still counts as an attempt, and a refused upload marks its attachment as failed.
const TABLES_WRITTEN_ON_REFUSAL: Record<string, string[]> = {
  verifySignInCode: ['sign_in_codes'],
  uploadAttachment: ['attachments'],
};

const BAD_JSON_BODIES = [null, [], 'text', {}, { text: 'x'.repeat(300_000) }];
const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.alloc(100),
  Buffer.from('PK\x03\x04 is not a whole archive'),
  Buffer.from('Email,"Date\n\0,\xff', 'latin1'),
  Buffer.alloc(11 * 1024 * 1024, 'a'),
];

const { consortium, sendApiRequest } = await setUpOperations();
const foreignConsortium = await createConsortium();

function listFieldChanges(validRequest: SampleRequest, seed: number): Field[] {
  return listFields(validRequest).flatMap(({ path, value }, index) => {
    const values = listBadValues(value);
    if (path[0] === 'body') {
      const randomValues = listRandomValues(seed + index);
      return [undefined, ...values, ...randomValues].map((value) => ({ path, value }));
    }
    // A URL cannot hold a lone surrogate.
    return values
      .filter((value) => !LONE_SURROGATE_PATTERN.test(String(value)))
      .map((value) => ({ path, value }));
  });
}

function listBodyChanges({ body }: SampleRequest): Field[] {
  const badBodies = Buffer.isBuffer(body) ? BAD_FILES : BAD_JSON_BODIES;
  return body === undefined ? [] : badBodies.map((value) => ({ path: ['body'], value }));
}

/** Each ID of an existing record, replaced by that of the same record in another consortium. */
function listForeignIdChanges(foreignRequest: SampleRequest): Field[] {
  return listFields(foreignRequest).filter(
    ({ path, value }) => isId(value) && path.at(-1) !== 'id',
  );
}

const badValueCases: TestCase[] = [];
const foreignIdCases: TestCase[] = [];
for (const [index, operation] of SAMPLED_OPERATIONS.entries()) {
  const validRequest = await createSampleRequest(operation, consortium);
  const fieldChanges = listFieldChanges(validRequest, SEED + index * 100);
  const changes = [...fieldChanges, ...listBodyChanges(validRequest)];
  badValueCases.push({ ...operation, validRequest, changes });

  // A support agent works for every consortium.
  if (operation.sample.allowedActors[0] !== 'agent') {
    const foreignRequest = await createSampleRequest(operation, foreignConsortium);
    foreignIdCases.push({
      ...operation,
      validRequest,
      changes: listForeignIdChanges(foreignRequest),
    });
  }
}

const hasChanges = ({ changes }: TestCase) => changes.length > 0;

/** Sends the valid request once per change, and describes the responses that are not acceptable. */
async function listFailures(
  { validRequest, changes, ...operation }: TestCase,
  isExpectedStatus: (status: number) => boolean,
) {
  const [actor] = operation.sample.allowedActors;
  const writableTables = TABLES_WRITTEN_ON_REFUSAL[operation.operationId] ?? [];
  const failures = [];
  for (const change of changes) {
    const badRequest = replaceField(validRequest, change);
    const { response, changedTables } = await sendApiRequest(operation, actor, badRequest);
    const partialWrites = changedTables.filter((name) => !writableTables.includes(name));
    if (!isExpectedStatus(response.status) || partialWrites.length > 0) {
      const input = `${change.path.join('.')}=${inspect(change.value).slice(0, 60)}`;
      failures.push(`${input}: status=${response.status} partialWrites=[${partialWrites.join()}]`);
    }
  }
  return failures;
}

describe('bad input causes no server error and no partial write', () => {
  it.each(badValueCases.filter(hasChanges))('$operationId', async (testCase) => {
    expect(await listFailures(testCase, (status) => status < 500)).toEqual([]);
  });
});

describe("the ID of another consortium's record is refused", () => {
  it.each(foreignIdCases.filter(hasChanges))('$operationId', async (testCase) => {
    expect(await listFailures(testCase, (status) => status >= 400 && status < 500)).toEqual([]);
  });
});

it('detects what a refused request wrote', async () => {
  const operation = SAMPLED_OPERATIONS.find(({ path }) => path === '/auth/verify');
  assert(operation);
  const email = createEmailAddress();
  await anonymousClient.post('/auth/session').send({ email }).expect(204);
  const wrongCode = getLatestSignInCode(email) === '00000000' ? '11111111' : '00000000';
  const request = { body: { email, code: wrongCode } };
  const { changedTables } = await sendApiRequest(operation, 'anonymous', request);
  expect(changedTables).toEqual(['sign_in_codes']);
});
