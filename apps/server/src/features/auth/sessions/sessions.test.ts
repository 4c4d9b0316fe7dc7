import { describe, expect, it } from 'vitest';
import { anonymousClient, sendRequest } from '../../../../test/client';
import { createTestUser, generateEmail } from '../../../../test/factories/accounts';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { deleteExpiredCredentialsJob } from '../jobs';

function signIn(email, password) {
  return anonymousClient.post('/auth/login', { email, password });
}

function refreshTokens({ refreshToken }) {
  return anonymousClient.post('/auth/refresh', { refreshToken });
}

function listCompanies({ accessToken }) {
  return sendRequest('GET', '/companies', undefined, accessToken);
}

describe('POST /auth/login', () => {
  it('ignores the case of the address', async () => {
    const { email, password } = (await createTestUser()).account;

    expect(await signIn(` ${email.toUpperCase()}`, password)).toMatchObject({ status: 200 });
  });

  it('gives the same response for a wrong password and an unknown address', async () => {
    const { email } = (await createTestUser()).account;

    const wrongPassword = await signIn(email, 'wrong');
    const unknownAddress = await signIn(generateEmail(), 'wrong');

    expect(wrongPassword.body).toMatchObject({ status: 401, code: 'INVALID_CREDENTIALS' });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('returns 429 after 10 failures, for that account only', async () => {
    const { email, password } = (await createTestUser()).account;
    const colleague = (await createTestUser()).account;
    for (let count = 0; count < 10; count++) await signIn(email, 'wrong');

    expect(await signIn(email, password)).toMatchObject({ status: 429 });
    expect(await signIn(colleague.email, colleague.password)).toMatchObject({ status: 200 });
  });
});

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const { account } = await createTestUser();
    testServer.clock.setTime('2027-01-12T18:15:00Z');

    expect(await listCompanies(account)).toMatchObject({
      status: 401,
      body: { code: 'TOKEN_EXPIRED' },
    });
  });

  it('is rejected with the signature of another token', async () => {
    const [header, payload] = (await createTestUser()).account.accessToken.split('.');
    const [, , signature] = (await createTestUser()).account.accessToken.split('.');

    const response = await listCompanies({ accessToken: [header, payload, signature].join('.') });

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_TOKEN' } });
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token', async () => {
    const { account } = await createTestUser();
    testServer.clock.setTime('2027-01-20T18:00:00Z');

    const { body: tokens } = await refreshTokens(account);

    expect(await listCompanies(tokens)).toMatchObject({ status: 200 });
  });

  it('accepts a token again when its response was lost', async () => {
    const { account } = await createTestUser();
    await refreshTokens(account);

    const { body: tokens } = await refreshTokens(account);

    expect(await refreshTokens(tokens)).toMatchObject({ status: 200 });
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const { account } = await createTestUser();
    const { body: secondTokens } = await refreshTokens(account);
    const { body: thirdTokens } = await refreshTokens(secondTokens);

    expect(await refreshTokens(account)).toMatchObject({ status: 401 });
    expect(await refreshTokens(thirdTokens)).toMatchObject({ status: 401 });
  });

  it('rejects a token after 60 days', async () => {
    const { account } = await createTestUser();
    testServer.clock.setTime('2027-03-13T18:00:00Z');

    expect(await refreshTokens(account)).toMatchObject({ status: 401 });
  });
});

it('POST /auth/logout revokes both tokens at once', async () => {
  const { account } = await createTestUser();

  await anonymousClient.post('/auth/logout', { refreshToken: account.refreshToken });

  expect(await listCompanies(account)).toMatchObject({ status: 401 });
  expect(await refreshTokens(account)).toMatchObject({ status: 401 });
});

it('the cleanup job deletes only expired sessions', async () => {
  await createTestUser();
  testServer.clock.setTime('2027-06-01T00:00:00Z');
  const { user } = (await createTestUser()).account;

  await deleteExpiredCredentialsJob.run(testServer.services);

  expect(await queryAsSystem('select user_id from sessions')).toEqual([{ userId: user.id }]);
});
