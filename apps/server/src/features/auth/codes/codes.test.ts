import { describe, expect, it, vi } from 'vitest';
import { anonymousClient } from '../../../../test/client';
import {
  createTestUser,
  generateEmail,
  TEST_PASSWORD,
  waitForCode,
  waitForMail,
} from '../../../../test/factories/accounts';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';

async function requestSignUpCode(email = generateEmail()) {
  await anonymousClient.post('/auth/sign-up', { email });
  return waitForCode(email);
}

async function requestResetCode(email) {
  await anonymousClient.post('/auth/request-password-reset', { email });
  return waitForCode(email);
}

function acceptCode(code, password = TEST_PASSWORD) {
  return anonymousClient.post('/auth/accept-invite', { code, displayName: 'Ana', password });
}

describe('sign-up', () => {
  it('creates the account with the e-mailed code', async () => {
    const email = generateEmail();

    const response = await acceptCode(await requestSignUpCode(email));

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id: expect.any(String), email, username: null, displayName: 'Ana' },
    });
  });

  it('accepts the code typed in lower case with a hyphen', async () => {
    const code = await requestSignUpCode();

    const response = await acceptCode(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    expect(response.status).toBe(200);
  });

  it('accepts a code once, also from two requests at the same time', async () => {
    const code = await requestSignUpCode();

    const responses = await Promise.all([acceptCode(code), acceptCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('returns 422 for a password under 8 characters', async () => {
    const response = await acceptCode(await requestSignUpCode(), '1234567');

    expect(response).toMatchObject({
      status: 422,
      body: { errors: { password: { code: 'TOO_SHORT' } } },
    });
  });

  it('stores the code only as a hash', async () => {
    const code = await requestSignUpCode();

    const rows = await queryAsSystem(
      "select * from account_codes where code_hash = encode(sha256($1::text::bytea), 'hex')",
      [code],
    );

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  it('stores different Argon2 hashes for two accounts with one password', async () => {
    const emails = [(await createTestUser()).account.email, (await createTestUser()).account.email];

    const [first, second] = await queryAsSystem(
      'select password_hash from users where email = any ($1)',
      [emails],
    );

    expect(first.passwordHash).toMatch(/^\$argon2id\$/);
    expect(first.passwordHash).not.toBe(second.passwordHash);
  });

  it('sends a password reset to an address that has an account', async () => {
    const { email } = (await createTestUser()).account;

    const response = await anonymousClient.post('/auth/sign-up', { email, language: 'en' });

    expect(response.status).toBe(204);
    expect((await waitForMail(email)).subject).toMatch(/^Choose a new password/);
  });

  it('returns 429 for the sixth mail to one address within an hour', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestSignUpCode(email);

    expect(await anonymousClient.post('/auth/sign-up', { email })).toMatchObject({ status: 429 });
  });
});

describe('password reset', () => {
  const password = 'a new password';

  it('sets the new password', async () => {
    const { email } = (await createTestUser()).account;

    await anonymousClient.post('/auth/reset-password', {
      code: await requestResetCode(email),
      password,
    });

    expect(await anonymousClient.post('/auth/login', { email, password })).toMatchObject({
      status: 200,
    });
  });

  it('ends the sessions of other devices', async () => {
    const user = await createTestUser();

    await anonymousClient.post('/auth/reset-password', {
      code: await requestResetCode(user.account.email),
      password,
    });

    expect(await user.get('/companies')).toMatchObject({ status: 401 });
  });

  it('rejects a code after 2 hours', async () => {
    const code = await requestResetCode((await createTestUser()).account.email);
    testServer.clock.setTime('2027-01-12T20:00:00Z');

    expect(await anonymousClient.post('/auth/reset-password', { code, password })).toMatchObject({
      status: 422,
    });
  });

  it('rejects a sign-up code', async () => {
    const email = generateEmail();
    const [firstCode, secondCode] = [
      await requestSignUpCode(email),
      await requestSignUpCode(email),
    ];
    await acceptCode(firstCode);

    const response = await anonymousClient.post('/auth/reset-password', {
      code: secondCode,
      password,
    });

    expect(response.body.errors.code.code).toBe('INVALID_CODE');
  });

  it('returns 204 and sends nothing for an unknown address', async () => {
    const email = generateEmail();

    const response = await anonymousClient.post('/auth/request-password-reset', { email });
    await vi.waitUntil(
      async () => (await queryAsSystem('select id from graphile_worker.jobs')).length === 0,
      10_000,
    );

    expect(response.status).toBe(204);
    expect(testServer.mailer.unreadMails.filter(({ to }) => to === email)).toEqual([]);
  });
});

describe('GET /auth/open', () => {
  it("links to the app's URL scheme", async () => {
    const response = await anonymousClient.get('/auth/open?code=ABCDEFGHJKLMNPQR');

    expect(String(response.body)).toContain('href="workforce://code?code=ABCDEFGHJKLMNPQR"');
  });

  it('rejects markup in the code', async () => {
    expect(await anonymousClient.get('/auth/open?code=<b>ABCDEFGHJ</b>')).toMatchObject({
      status: 422,
    });
  });
});
