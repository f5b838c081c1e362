import { describe, expect, it, vi } from 'vitest';
import { createEmailAddress, signInUser } from '../../../test/factories/accounts';
import {
  anonymousClient,
  dependencies,
  getLatestSignInCode,
  setTime,
} from '../../../test/testServer';

function requestCode(email: string, ipAddress = '192.0.2.1') {
  return anonymousClient.post('/auth/session').set('X-Forwarded-For', ipAddress).send({ email });
}

function verifyCode(email: string, code: string) {
  return anonymousClient.post('/auth/verify').send({ email, code });
}

async function createSignInCode() {
  const email = createEmailAddress();
  await requestCode(email).expect(204);
  const code = getLatestSignInCode(email);
  return { email, code, incorrectCode: code === '00000000' ? '11111111' : '00000000' };
}

describe('sign-in codes', () => {
  it('creates a user without an organisation on the first sign-in', async () => {
    const { email, code } = await createSignInCode();
    const response = await verifyCode(email, code);
    expect(response.body.user).toMatchObject({ email, displayName: '', orgId: null });
  });

  it('ignores letter case and spaces around the email', async () => {
    const user = await signInUser();
    await requestCode(` ${user.email.toUpperCase()} `);
    const response = await verifyCode(user.email, getLatestSignInCode(user.email));
    expect(response.body.user.id).toBe(user.id);
  });

  it('rejects an invalid email at its field', async () => {
    const response = await requestCode('marta@');
    expect(response.body.fieldErrors.email).toMatch('Enter an email address');
  });

  it('rejects an incorrect code', async () => {
    const { email, incorrectCode } = await createSignInCode();
    const response = await verifyCode(email, incorrectCode);
    expect(response.body.code).toBe('CODE_INCORRECT');
  });

  it('accepts a code once', async () => {
    const { email, code } = await createSignInCode();
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it('rejects the correct code after five failed attempts', async () => {
    const { email, code, incorrectCode } = await createSignInCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, incorrectCode)));
    const response = await verifyCode(email, code);
    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('rejects a code after ten minutes', async () => {
    const { email, code } = await createSignInCode();
    setTime('2026-10-12T09:10:00Z');
    const response = await verifyCode(email, code);
    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it('limits an email to five codes from one IP address', async () => {
    const email = createEmailAddress();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email).expect(204)));
    expect((await requestCode(email)).status).toBe(429);
  });

  it('limits an email to twenty codes from all IP addresses', async () => {
    const email = createEmailAddress();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => requestCode(email, `192.0.2.${index}`).expect(204)),
    );
    expect((await requestCode(email, '192.0.2.99')).status).toBe(429);
  });

  it('answers 503 when the email cannot be sent', async () => {
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('SMTP outage'));
    const response = await requestCode(createEmailAddress());
    expect(response).toMatchObject({ status: 503, body: { code: 'EMAIL_UNAVAILABLE' } });
  });
});

describe('access tokens', () => {
  it('answers 401 without a token', async () => {
    expect((await anonymousClient.get('/me')).status).toBe(401);
  });

  it('revokes the token on sign-out', async () => {
    const { client } = await signInUser();
    await client.delete('/auth/session').expect(204);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('expires a token 90 days after its last use', async () => {
    const { client } = await signInUser();
    setTime('2027-01-11T09:00:00Z');
    expect((await client.get('/me')).status).toBe(401);
  });

  it('extends a token when it is used', async () => {
    const { client } = await signInUser();
    setTime('2026-12-01T09:00:00Z');
    await client.get('/me').expect(200);
    setTime('2027-02-01T09:00:00Z');
    expect((await client.get('/me')).status).toBe(200);
  });
});
