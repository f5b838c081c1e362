import { beforeAll, describe, expect, it } from 'vitest';
import { ACTORS, PARTNER_MEMBERS, type Actor } from './actors';
import { PAY, PRIVATE_TEXT } from './consortium';
import { createSampleRequest, SAMPLED_OPERATIONS, setUpOperations } from './operations';
import { STAFF_NAME } from './people';
import type { Sample } from './sample';

const OUTCOMES_BY_STATUS: Record<number, string> = {
  200: 'allowed',
  201: 'allowed',
  204: 'allowed',
  401: 'unauthenticated',
  403: 'denied',
  404: 'denied',
  409: 'rejected',
  422: 'rejected',
};

const { consortium, sendApiRequest } = await setUpOperations();

type Result = Awaited<ReturnType<typeof sendApiRequest>> & { operationId: string; actor: Actor };

function getExpectedOutcome({ allowedActors, rejectedActors = [] }: Sample, actor: Actor) {
  if (allowedActors.includes(actor)) {
    return 'allowed';
  }
  if (rejectedActors.includes(actor)) {
    return 'rejected';
  }
  return actor === 'anonymous' ? 'unauthenticated' : 'denied';
}

describe('every operation, sent by every actor', () => {
  const results: Result[] = [];

  beforeAll(async () => {
    for (const operation of SAMPLED_OPERATIONS) {
      const sampleRequest = await createSampleRequest(operation, consortium);
      for (const actor of ACTORS) {
        const result = await sendApiRequest(operation, actor, sampleRequest);
        results.push({ operationId: operation.operationId, actor, ...result });
      }
    }
  });

  /** The responses that contain one of `texts`, to actors other than `permittedActors`. */
  function listDisclosures(texts: string[], permittedActors: readonly Actor[] = []) {
    return results
      .filter(({ actor }) => !permittedActors.includes(actor))
      .filter(({ response }) => texts.some((text) => response.text?.includes(text)))
      .map(({ operationId, actor }) => `${operationId} to ${actor}`);
  }

  it.each(SAMPLED_OPERATIONS)('$operationId admits the actors of its row only', (operation) => {
    const unexpectedResults = results
      .filter(({ operationId }) => operationId === operation.operationId)
      .filter(
        ({ actor, response }) =>
          OUTCOMES_BY_STATUS[response.status] !== getExpectedOutcome(operation.sample, actor),
      )
      .map(({ actor, response }) => `${actor}: ${response.status} ${response.body.code ?? ''}`);
    expect(unexpectedResults).toEqual([]);
  });

  it('changes nothing when it is refused', () => {
    const writes = results.flatMap(({ operationId, actor, changedTables }) =>
      changedTables.map((tableName) => `${operationId} by ${actor}: ${tableName}`),
    );
    expect(writes).toEqual([]);
  });

  it('shows pay only to the person and their administrator', () => {
    expect(listDisclosures(Object.values(PAY), ['staff', 'administrator'])).toEqual([]);
  });

  it("shows a partner's trips and costs only to its members", () => {
    expect(listDisclosures([PRIVATE_TEXT], PARTNER_MEMBERS)).toEqual([]);
  });

  it("identifies a partner's staff only to its members and to support", () => {
    const identifiers = [consortium.people.staff.id, STAFF_NAME];
    expect(listDisclosures(identifiers, [...PARTNER_MEMBERS, 'agent'])).toEqual([]);
  });

  it.each([...Object.values(PAY), PRIVATE_TEXT, STAFF_NAME])('shows %s to someone', (text) => {
    expect(listDisclosures([text])).not.toEqual([]);
  });
});
