import { expect, it } from 'vitest';
import { anonymousClient } from '../../test/testServer';

it('answers malformed JSON with 422', async () => {
  const response = await anonymousClient.post('/auth/session').type('json').send('{"email":');
  expect(response).toMatchObject({ status: 422, body: { code: 'MALFORMED_REQUEST' } });
});

it('names the limit for an oversized body', async () => {
  const response = await anonymousClient.post('/auth/session').send({ email: 'a'.repeat(300_000) });
  expect(response.body.message).toBe('The request is larger than 256 KB.');
});

it('answers an unknown path with the error format', async () => {
  const response = await anonymousClient.get('/unknown');
  expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
});
