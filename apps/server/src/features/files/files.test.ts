import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { anonymousClient, getBody } from '../../../test/client';
import { createTestUser } from '../../../test/factories/accounts';
import { testServer } from '../../../test/testServer';
import { createDownloadUrl, saveFile } from './service';

const { services, fileStore } = testServer;

async function createFile(content = Buffer.from('%PDF confidential')) {
  const file = { companyId: randomUUID(), entity: 'payslips', id: randomUUID(), extension: 'pdf' };
  const { url } = createDownloadUrl(services, await saveFile(services, file, content));
  return { url, key: `${file.companyId}/payslips/${file.id}.pdf` };
}

it('serves a file at its signed URL without an access token', async () => {
  const response = await anonymousClient.get((await createFile()).url);

  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(String(response.body)).toBe('%PDF confidential');
});

it('stores only ciphertext, at {companyId}/{entity}/{id}.{ext}', async () => {
  const { key } = await createFile();

  expect(fileStore.contentByKey.get(key).includes('confidential')).toBe(false);
});

it('does not complete the response for a file that was altered in the store', async () => {
  const { url, key } = await createFile();
  fileStore.contentByKey.get(key)[20] ^= 1;

  await expect(getBody(anonymousClient.get(url))).rejects.toThrow();
});

it('rejects a URL after 5 minutes', async () => {
  const { url } = await createFile();
  testServer.clock.setTime('2027-01-12T18:05:00Z');

  expect(await anonymousClient.get(url)).toMatchObject({
    status: 401,
    body: { code: 'TOKEN_EXPIRED' },
  });
});

it('rejects the signature of another file', async () => {
  const [signedFile, otherFile] = [await createFile(), await createFile()];

  const response = await anonymousClient.get(signedFile.url.replace(signedFile.key, otherFile.key));

  expect(response.status).toBe(401);
});

it('rejects an access token as a signature', async () => {
  const { accessToken } = (await createTestUser()).account;

  const response = await anonymousClient.get(
    `/files/${(await createFile()).key}?signature=${accessToken}`,
  );

  expect(response.status).toBe(401);
});

it('rejects a file over 10 MB', async () => {
  await expect(createFile(Buffer.alloc(10 * 1024 * 1024 + 1))).rejects.toMatchObject({
    problem: { status: 413 },
  });
});
